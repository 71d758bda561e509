-- tilemaker 2.x profile. The app's map page styles these layers and their `class` values.
-- Its input is already filtered to one detail level, so it only assigns classes and zoom levels.

node_keys = { "place" }

local MAX_ZOOM = tonumber(os.getenv("TILE_MAX_ZOOM"))

local ROADS = {
  motorway = { class = "highway", min_zoom = 4, label_zoom = 8 },
  trunk = { class = "highway", min_zoom = 6, label_zoom = 9 },
  primary = { class = "major", min_zoom = 8, label_zoom = 10 },
  secondary = { class = "major", min_zoom = 9, label_zoom = 11 },
  tertiary = { class = "medium", min_zoom = 10, label_zoom = 13 },
}
local MINOR_ROAD = { class = "minor", min_zoom = 11, label_zoom = 13 }

local PLACE_MIN_ZOOMS = { city = 4, town = 8, village = 10 }

local ABBREVIATIONS = {
  North = "N", South = "S", East = "E", West = "W",
  Avenue = "Ave", Boulevard = "Blvd", Drive = "Dr", Highway = "Hwy", Lane = "Ln",
  Parkway = "Pkwy", Road = "Rd", Street = "St",
}

local function set_min_zoom(object, zoom)
  object:MinZoom(math.min(zoom, MAX_ZOOM))
end

-- "East Broadway Boulevard" becomes "E Broadway Blvd"; "North Street" becomes "North St".
local function abbreviate_road_name(name)
  return (name:gsub("%a+$", ABBREVIATIONS):gsub("^(%a+)( %S+ .+)$", function(first, rest)
    return (ABBREVIATIONS[first] or first) .. rest
  end))
end

-- Returns the first zoom level at which the area covers about 4 x 4 pixels.
local function get_area_min_zoom(way)
  local pixel_size_at_zoom_0_m = 120000
  local side_m = math.sqrt(math.max(way:Area(), 1))
  return math.max(4, math.ceil(math.log(4 * pixel_size_at_zoom_0_m / side_m) / math.log(2)))
end

local function add_road(way, highway)
  local road = ROADS[highway] or MINOR_ROAD
  way:Layer("roads", false)
  way:Attribute("class", road.class)
  set_min_zoom(way, road.min_zoom)

  local ref = way:Find("ref"):match("^[^;]+")
  local name = (road.class == "highway" and ref) or abbreviate_road_name(way:Find("name"))
  if name == "" or highway:find("_link$") then return end
  way:Layer("road_labels", false)
  way:Attribute("class", road.class)
  way:Attribute("name", name)
  set_min_zoom(way, road.label_zoom)
end

local function add_area(way, layer)
  local min_zoom = get_area_min_zoom(way)
  if min_zoom > MAX_ZOOM + 2 then return end
  way:Layer(layer, true)
  set_min_zoom(way, min_zoom)
end

function node_function(node)
  local place = node:Find("place")
  if not PLACE_MIN_ZOOMS[place] then return end
  node:Layer("places", false)
  node:Attribute("class", place)
  node:Attribute("name", node:Find("name"))
  node:AttributeNumeric("population", tonumber(node:Find("population")) or 0)
  set_min_zoom(node, PLACE_MIN_ZOOMS[place])
end

function way_function(way)
  local highway, natural, leisure = way:Find("highway"), way:Find("natural"), way:Find("leisure")
  if highway ~= "" then
    add_road(way, highway)
  elseif way:Find("waterway") == "river" or natural == "coastline" then
    way:Layer("waterways", false)
    set_min_zoom(way, 9)
  elseif way:IsClosed() and natural == "water" then
    add_area(way, "water")
  elseif way:IsClosed() and (leisure == "park" or leisure == "golf_course") then
    add_area(way, "parks")
  end
end
