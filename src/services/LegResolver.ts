import { createStore } from "zustand/vanilla";

import type { Coordinate } from "../../contract/api";
import { getMonthKey, type MonthKey } from "../domain/dates";
import { findDayOfStop, findLeg, hasPendingRequests, type Day, type Month } from "../domain/day";
import type { MonthEdit } from "../domain/edits/context";
import { recordRouteFailure, storeRoutes } from "../domain/edits/legEdits";
import { setStopLocation } from "../domain/edits/stopEdits";
import type { Leg } from "../domain/leg";
import { createLocationFromMatch, getCoordinate, getLocationKey } from "../domain/location";
import type { Stop } from "../domain/records/month";
import type { Adapters } from "../platform/adapters";
import type { ApiClient, ApiResult } from "./api/ApiClient";
import type { Ledger } from "./ledger/Ledger";

interface LegResolverState {
  isOnline: boolean;
  /** Pending legs whose attempt failed. They wait for the next foreground, reconnection or retry. */
  deferredLegIds: ReadonlySet<string>;
}

interface Dependencies extends Pick<Adapters, "appLifecycle" | "network"> {
  api: ApiClient;
  ledger: Ledger;
}

/** Identifies what was asked for. A response is discarded when the leg's key has changed since. */
function getRequestKey({ id, from, to }: Leg): string {
  return `${id} ${getLocationKey(from)} ${getLocationKey(to)}`;
}

function getAddressKey({ id, address }: Stop): string {
  return `${id} ${address}`;
}

/** Geocodes the addresses and routes the legs that are pending, whatever made them so. */
export class LegResolver {
  readonly store = createStore<LegResolverState>(() => ({
    isOnline: true,
    deferredLegIds: new Set(),
  }));
  /** Requests that are running, by key. */
  private readonly runningRequests = new Map<string, Promise<void>>();
  /** Requests that failed since the last foreground or reconnection. */
  private readonly deferredKeys = new Set<string>();
  /** Legs whose failure was counted since the last foreground: an activation counts at most one. */
  private readonly countedKeys = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves now, after each edit, on foreground and on reconnection. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, ledger, network } = this.dependencies;
    const subscriptions = [
      ledger.store.subscribe(({ months }, previous) => {
        for (const [month, state] of Object.entries(months)) {
          if (
            state !== previous.months[month] &&
            state.status === "ready" &&
            state.days.some(hasPendingRequests)
          ) {
            void this.resolveMonth(month);
          }
        }
      }),
      appLifecycle.subscribeToForeground(() => {
        this.countedKeys.clear();
        void this.resolvePendingLegs();
      }),
      network.subscribe((isOnline) => {
        this.store.setState({ isOnline });
        if (isOnline) void this.resolvePendingLegs();
      }),
    ];
    void this.resolvePendingLegs();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Attempts every pending leg of the ledger once. Never rejects: what remains stays pending. */
  async resolvePendingLegs(): Promise<void> {
    const { ledger, network } = this.dependencies;
    this.deferredKeys.clear();
    try {
      this.store.setState({ isOnline: await network.isConnected(), deferredLegIds: new Set() });
      for (const month of await ledger.repository.pendingMonths.get()) {
        await this.resolveMonth(month);
        await ledger
          .runExclusive(async () => {
            const { days } = await ledger.getMonth(month);
            if (!days.some(hasPendingRequests)) await ledger.repository.pendingMonths.remove(month);
          })
          .catch(() => {
            // The month stays in the index, and the other months still resolve.
          });
      }
    } catch {
      // Storage is unreadable, as on a locked phone. The next foreground tries again.
    }
  }

  /** Lets `leg` be attempted again in this activation, as the user asked. */
  allowRetry(leg: Leg): void {
    for (const key of [getRequestKey(leg), getAddressKey(leg.from), getAddressKey(leg.to)]) {
      this.deferredKeys.delete(key);
      this.countedKeys.delete(key);
    }
    this.store.setState(({ deferredLegIds }) => ({
      deferredLegIds: new Set([...deferredLegIds].filter((id) => id !== leg.id)),
    }));
  }

  /** Fetches the alternatives of a leg whose miles were typed before it had any. The miles stay. */
  async loadAlternatives(leg: Leg): Promise<void> {
    const [from, to] = [getCoordinate(leg.from), getCoordinate(leg.to)];
    const isNeeded = (current: Leg) =>
      current.routeSource === "manual" && current.alternatives.length === 0;
    if (!from || !to || !isNeeded(leg) || getLocationKey(leg.from) === getLocationKey(leg.to))
      return;
    const result = await this.dependencies.api.getRoutes(from, to);
    if (result.status !== "ok") return;
    await this.updateLeg(leg, (current) =>
      isNeeded(current) ? storeRoutes(current, result.data) : {},
    );
  }

  /** Sends one request at a time, and reads the month again after each, since it may have been edited. */
  private async resolveMonth(month: MonthKey): Promise<void> {
    for (;;) {
      const { days } = await this.dependencies.ledger.loadMonths([month]);
      const request = this.store.getState().isOnline ? this.startNextRequest(days) : undefined;
      if (!request) return;
      await request;
    }
  }

  /** The latest day goes first: it is the one on screen. Returns a running request when none is left to start. */
  private startNextRequest(days: Day[]): Promise<void> | undefined {
    const requests = days
      .filter(hasPendingRequests)
      .reverse()
      .flatMap((day) => this.listRequests(day))
      .filter(({ key }) => !this.deferredKeys.has(key));
    const next = requests.find(({ key }) => !this.runningRequests.has(key));
    if (!next) return requests[0] && this.runningRequests.get(requests[0].key);

    const request = next
      .run()
      .catch(() => this.deferRequest(next.key, next.legs))
      .finally(() => this.runningRequests.delete(next.key));
    this.runningRequests.set(next.key, request);
    return request;
  }

  private listRequests(day: Day): { key: string; legs: Leg[]; run: () => Promise<void> }[] {
    const addressRequests = day.stops
      .filter((stop) => stop.addressStatus === "pending")
      .map((stop) => {
        const legs = day.legs.filter(
          (leg) => leg.status === "pending" && (leg.from.id === stop.id || leg.to.id === stop.id),
        );
        return { key: getAddressKey(stop), legs, run: () => this.resolveAddress(stop, day, legs) };
      });
    const routeRequests = day.legs.flatMap((leg) => {
      const [from, to] = [getCoordinate(leg.from), getCoordinate(leg.to)];
      if (leg.status !== "pending" || !from || !to) return [];
      return { key: getRequestKey(leg), legs: [leg], run: () => this.resolveRoute(leg, from, to) };
    });
    return [...addressRequests, ...routeRequests];
  }

  private async resolveAddress(stop: Stop, day: Day, legs: Leg[]): Promise<void> {
    const { api, ledger } = this.dependencies;
    const proximity = [...day.stops, ...ledger.store.getState().profile.places]
      .map(getCoordinate)
      .find(Boolean);
    const result = await api.geocode(stop.address, proximity);
    if (result.status === "offline" || result.status === "temporary")
      return this.handleFailure(getAddressKey(stop), legs, result);

    const match = result.status === "ok" ? result.data[0] : undefined;
    const storeMatch: MonthEdit = (month, context) => {
      const current = findDayOfStop(month.days, stop.id)?.stops.find(({ id }) => id === stop.id);
      if (current?.addressStatus !== "pending" || current.address !== stop.address) return {};
      if (!match) return { stops: [{ ...current, addressStatus: "notFound" }] };
      const location = createLocationFromMatch(match);
      // A label that is not part of the pasted text is a name that the user gave.
      const label = current.address.startsWith(current.label) ? location.label : current.label;
      return setStopLocation(
        month,
        stop.id,
        { ...location, label, addressStatus: "unconfirmed", pastedText: stop.address },
        context,
      );
    };
    await ledger.updateMonth(getMonthKey(stop.date), storeMatch, { isAutomatic: true });
  }

  private async resolveRoute(leg: Leg, from: Coordinate, to: Coordinate): Promise<void> {
    const result = await this.dependencies.api.getRoutes(from, to);
    if (result.status === "offline" || result.status === "temporary")
      return this.handleFailure(getRequestKey(leg), [leg], result);
    await this.updateLeg(leg, (current) => {
      if (current.status === "ready") return {};
      return result.status === "ok"
        ? storeRoutes(current, result.data)
        : recordRouteFailure(current, { isPermanent: true });
    });
  }

  private async handleFailure(
    key: string,
    legs: Leg[],
    { status }: ApiResult<unknown>,
  ): Promise<void> {
    if (status === "offline") return this.store.setState({ isOnline: false });
    this.deferRequest(key, legs);
    for (const leg of legs) {
      if (this.countedKeys.has(getRequestKey(leg))) continue;
      this.countedKeys.add(getRequestKey(leg));
      await this.updateLeg(leg, (current) =>
        current.status === "pending" ? recordRouteFailure(current, { isPermanent: false }) : {},
      );
    }
  }

  private deferRequest(key: string, legs: Leg[]): void {
    this.deferredKeys.add(key);
    this.store.setState(({ deferredLegIds }) => ({
      deferredLegIds: new Set([...deferredLegIds, ...legs.map(({ id }) => id)]),
    }));
  }

  /** Applies `edit` unless the leg is gone or its stops have moved since the request was sent. */
  private updateLeg(leg: Leg, edit: (current: Leg) => ReturnType<MonthEdit>): Promise<Month> {
    const editCurrentLeg: MonthEdit = (month) => {
      const current = findLeg(month.days, leg.id);
      return current && getRequestKey(current) === getRequestKey(leg) ? edit(current) : {};
    };
    return this.dependencies.ledger.updateMonth(getMonthKey(leg.to.date), editCurrentLeg, {
      isAutomatic: true,
    });
  }
}
