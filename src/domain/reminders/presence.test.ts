import { MINUTE_MS } from "../dates";
import { updatePresence } from "./presence";

/** Applies `[minute, isInside]` events in order and returns the minutes that raised a reminder. */
function getReminderMinutes(events) {
  let presence = {};
  return events.flatMap(([minute, isInside]) => {
    const result = updatePresence(presence, isInside, minute * MINUTE_MS);
    presence = result.presence;
    return result.shouldRemind ? [minute] : [];
  });
}

// prettier-ignore
test.each([
  ["reminds on a change from outside to inside", [[0, false], [5, true]], [5]],
  ["ignores a first report of inside", [[0, true]], []],
  ["ignores a repeated report of inside", [[0, false], [5, true], [120, true]], [5]],
  ["ignores an exit", [[0, true], [5, false]], []],
  ["suppresses a return after 29 minutes", [[0, false], [1, true], [10, false], [30, true]], [1]],
  ["reminds on a return after 30 minutes", [[0, false], [1, true], [10, false], [31, true]], [1, 31]],
  ["counts the interval from the last reminder, not the last arrival", [[0, false], [1, true], [2, false], [20, true], [21, false], [35, true]], [1, 35]],
  ["reminds after the clock was set back a day", [[1440, false], [1441, true], [0, false], [1, true]], [1441, 1]],
])("%s", (_title, events, expectedMinutes) => {
  expect(getReminderMinutes(events)).toEqual(expectedMinutes);
});
