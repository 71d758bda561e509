import type { LucideIcon } from "lucide-react-native";
import Building from "lucide-react-native/icons/building";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";

import type { Place } from "../domain/profile";

export function getPlaceIcon({ name, isHome }: Pick<Place, "name" | "isHome">): LucideIcon {
  if (isHome) return House;
  return /\b(office|work|hq)\b/i.test(name) ? Building : MapPin;
}
