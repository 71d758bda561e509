import { parsePastedLocation } from "./pastedLocation";

const ADDRESS = "412 N Alder St, Dayton, OH";
const PIN = { lat: 39.75, lon: -84.19 };

describe("parsePastedLocation", () => {
  test.each([
    ["412 n alder st dayton oh", "412 n alder st dayton oh"],
    ["412 N Alder St\nDayton, OH  45402\nUnited States", `${ADDRESS} 45402, United States`],
    ["\u202D412 N Alder St,\r\n\r\nDayton,\u00A0OH\u202C", ADDRESS],
    ["412 N Alder St\u2028Dayton,\tOH\u0000", ADDRESS],
    ["50 N 100 W", "50 N 100 W"],
    ["12 Box Elder Rd", "12 Box Elder Rd"],
    ["9 Post Office Rd", "9 Post Office Rd"],
    ["412 N Alder St\nPO Box 9\nDayton, OH", ADDRESS],
    [`${ADDRESS}\nhttps://maps.app.goo.gl/AbC123`, ADDRESS],
    [`${ADDRESS}\nwww.example.com`, ADDRESS],
    ["https://maps.apple.com/?daddr=412%20N%20Alder%20St,%20Dayton,%20OH&saddr=1+Elm+St", ADDRESS],
    ["https://maps.apple.com/?q=412+N+Alder+St,+Dayton,+OH&sll=40.1,-83.2", ADDRESS],
    ["https://maps.apple.com/directions?destination=412+N+Alder+St,+Dayton,+OH", ADDRESS],
    ["https://www.google.com/maps/search/?api=1&query=412+N+Alder+St%2C+Dayton%2C+OH", ADDRESS],
    ["https://www.google.com/maps/place/412+N+Alder+St,+Dayton,+OH/@40.1,-83.2,17z", ADDRESS],
    ["google.com/maps/dir/1+Elm+St/412+N+Alder+St,+Dayton,+OH/@40.1,-83.2,9z/data=!3m1", ADDRESS],
    ["See you at https://maps.google.com/?q=412+N+Alder+St,+Dayton,+OH.", ADDRESS],
  ])("reads %j as an address", (text, query) => {
    expect(parsePastedLocation(text)).toEqual({ kind: "address", query });
  });

  test.each([
    "39.75, -84.19",
    "39.75 −84.19",
    "(39.75,-84.19)",
    "39.75° N, 84.19° W",
    "84.19W 39.75N",
    "N 39.75 W 84.19",
    `39°45'00.0"N 84°11'24.0"W`,
    "Lat: 39.75, Long: -84.19",
    "Latitude 39.75\nLongitude -84.19",
    "Dropped pin\n39.75, -84.19",
    "geo:39.75,-84.19;u=10",
    "https://maps.google.com/?q=39.75,-84.19",
    "https://www.google.com/maps/place/39%C2%B045'00.0%22N+84%C2%B011'24.0%22W/@40.1,-83.2,17z",
    "https://waze.com/ul?ll=39.75%2C-84.19&navigate=yes",
  ])("reads %j as a coordinate", (text) => {
    expect(parsePastedLocation(text)).toEqual({
      kind: "coordinate",
      coordinate: { lat: expect.closeTo(PIN.lat, 6), lon: expect.closeTo(PIN.lon, 6) },
      label: null,
      address: null,
    });
  });

  test.each([
    [
      "https://maps.apple.com/place?address=412%20N%20Alder%20St,%20Dayton,%20OH&coordinate=39.75%2C-84.19",
      null,
      ADDRESS,
    ],
    [
      "https://maps.apple.com/?address=412+N+Alder+St,+Dayton,+OH&ll=39.75,-84.19&q=Pe%C3%B1a+%26+Co",
      "Peña & Co",
      ADDRESS,
    ],
    [
      "https://www.google.com/maps/place/Acme+Dental/@40.1,-83.2,17z/data=!3d41.5!4d-80.5!8m2!3d39.75!4d-84.19",
      "Acme Dental",
      null,
    ],
  ])("keeps the pin, label and address of %s", (text, label, address) => {
    expect(parsePastedLocation(text)).toEqual({
      kind: "coordinate",
      coordinate: PIN,
      label,
      address,
    });
  });

  test.each([
    ["PO Box 9, Dayton, OH", "poBox"],
    ["Acme\nP.O. Box #12\nDayton, OH 45402 United States", "poBox"],
    ["post office box 9 dayton oh", "poBox"],
    ["Box 9, Dayton, OH", "poBox"],
    ["https://maps.app.goo.gl/AbC123", "shortLink"],
    ["Acme Dental\nmaps.app.goo.gl/AbC123", "shortLink"],
    ["https://maps.apple/p/AbC123", "shortLink"],
    ["https://www.google.com/maps/@39.75,-84.19,15z", "unusableLink"],
    ["https://www.google.com/maps/dir/412+N+Alder+St//@39.75,-84.19,15z", "unusableLink"],
    ["https://maps.apple.com/place?place-id=I123", "unusableLink"],
    ["https://example.com/?q=412+N+Alder+St", "unusableLink"],
    ["a".repeat(501), "tooLong"],
    ["a ".repeat(100_000), "tooLong"],
    [" \u202D\n ,", "empty"],
  ])("classifies row %# by its kind", (text, kind) => {
    expect(parsePastedLocation(text).kind).toBe(kind);
  });

  test("does not read an out-of-range pair as a coordinate", () => {
    expect(parsePastedLocation("139.75, -84.19").kind).toBe("address");
  });
});
