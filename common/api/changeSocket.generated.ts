import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    openChangeSocket: build.query<
      OpenChangeSocketApiResponse,
      OpenChangeSocketApiArg
    >({
      query: (queryArg) => ({
        url: `/changes`,
        body: queryArg.socketCredentials,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as enhancedApi };
export type OpenChangeSocketApiResponse =
  /** status 101 Each of the server's WebSocket messages */ SocketMessage;
export type OpenChangeSocketApiArg = {
  /** The client's first WebSocket message, not an HTTP body */
  socketCredentials: SocketCredentials;
};
export type SocketMessage = {
  type: "ready" | "change" | "heartbeat";
  tags: (
    | "Audit"
    | "Ledger"
    | "Marketing"
    | "Members"
    | "Menu"
    | "Notifications"
    | "Orders"
    | "Reservations"
    | "Staff"
    | "Store"
    | "DiningTables"
  )[];
};
export type SocketCredentials =
  | {
      type: "staff";
      token: string;
    }
  | {
      type: "member";
      token: string;
    }
  | {
      type: "display";
      token: string;
      storeSlug: string;
    };
