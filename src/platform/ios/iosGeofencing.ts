import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import type { Geofencing, LocationPermission } from "../geofencing";

const TASK_NAME = "arrival-reminders";

async function getPermission(): Promise<LocationPermission> {
  const { ios } = await Location.getForegroundPermissionsAsync();
  if (ios?.scope !== "always") return "denied";
  return ios.accuracy === "full" ? "granted" : "approximate";
}

export const iosGeofencing: Geofencing = {
  getPermission,

  async requestPermission() {
    // iOS offers "Always" only after "While Using". After "Allow Once" it shows no second prompt.
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
    return getPermission();
  },

  async getPosition() {
    try {
      // A cached position can already lie outside the boundary region that is centred on it.
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      });
      return { lat: coords.latitude, lon: coords.longitude };
    } catch {
      return null;
    }
  },

  async setRegions(regions) {
    if (regions.length > 0) {
      await Location.startGeofencingAsync(
        TASK_NAME,
        regions.map(({ id, lat, lon, radiusM }) => ({
          identifier: id,
          latitude: lat,
          longitude: lon,
          radius: radiusM,
        })),
      );
    } else if (await Location.hasStartedGeofencingAsync(TASK_NAME)) {
      await Location.stopGeofencingAsync(TASK_NAME);
    }
  },

  defineTask(handleEvent) {
    TaskManager.defineTask<{ region: Location.LocationRegion }>(
      TASK_NAME,
      async ({ data, error }) => {
        if (error) return;
        // expo-location reports an unknown state as an Exit event, so `eventType` is not used.
        const { identifier, state } = data.region;
        if (identifier === undefined || state === Location.GeofencingRegionState.Unknown) return;
        await handleEvent({
          regionId: identifier,
          isInside: state === Location.GeofencingRegionState.Inside,
        });
      },
    );
  },
};
