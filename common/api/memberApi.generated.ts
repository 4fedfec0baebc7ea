import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Orders",
  "Marketing",
  "DiningTables",
  "Store",
  "Menu",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      quoteGuestOrder: build.query<
        QuoteGuestOrderApiResponse,
        QuoteGuestOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/quotes`,
          method: "POST",
          body: queryArg.body,
        }),
        providesTags: ["Menu", "Store", "Marketing"],
      }),
      quoteMemberOrder: build.query<
        QuoteMemberOrderApiResponse,
        QuoteMemberOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/member/quotes`,
          method: "POST",
          body: queryArg.body,
        }),
        providesTags: ["Menu", "Store", "Marketing"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/member/orders`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Marketing"],
      }),
      listMemberOrders: build.query<
        ListMemberOrdersApiResponse,
        ListMemberOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/member/orders`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Orders"],
      }),
      getDiningTableByToken: build.query<
        GetDiningTableByTokenApiResponse,
        GetDiningTableByTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/dining-tables/${encodeURIComponent(String(queryArg.diningTableToken))}`,
        }),
        providesTags: ["DiningTables"],
      }),
      getNumberDisplay: build.query<
        GetNumberDisplayApiResponse,
        GetNumberDisplayApiArg
      >({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/display/${encodeURIComponent(String(queryArg.displayToken))}`,
        }),
        providesTags: ["Orders", "Store"],
      }),
      registerMember: build.mutation<
        RegisterMemberApiResponse,
        RegisterMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/members`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/menu`,
        }),
        providesTags: ["Menu"],
      }),
      getMemberOrder: build.query<
        GetMemberOrderApiResponse,
        GetMemberOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/member/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["Orders"],
      }),
      cancelMemberOrder: build.mutation<
        CancelMemberOrderApiResponse,
        CancelMemberOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/member/orders/${encodeURIComponent(String(queryArg.orderId))}/cancellation`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Marketing"],
      }),
      getStorefront: build.query<GetStorefrontApiResponse, GetStorefrontApiArg>(
        {
          query: (queryArg) => ({
            url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}`,
          }),
          providesTags: ["Store"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as memberApi };
export type QuoteGuestOrderApiResponse = /** status 200 Success */ Quote;
export type QuoteGuestOrderApiArg = {
  storeSlug: string;
  body: {
    mode: OrderMode;
    lines: RequestedLine[];
    deliveryCoordinates?: Coordinates;
  };
};
export type QuoteMemberOrderApiResponse = /** status 200 Success */ Quote;
export type QuoteMemberOrderApiArg = {
  body: {
    mode: OrderMode;
    lines: RequestedLine[];
    deliveryCoordinates?: Coordinates;
    couponId?: string;
  };
};
export type CreateOrderApiResponse = /** status 200 Success */ MemberOrder;
export type CreateOrderApiArg = {
  "Idempotency-Key": string;
  body: {
    mode: OrderMode;
    lines: RequestedLine[];
    /** In the currency's minor unit */
    expectedTotal: number;
    couponId?: string;
    note?: string;
    /** Omit to order for now */
    scheduledFor?: string;
    delivery?: {
      address: string;
      coordinates: Coordinates;
      instructions?: string;
      phone?: string;
    };
    diningTableToken?: string;
  };
};
export type ListMemberOrdersApiResponse = /** status 200 Success */ {
  entries: MemberOrder[];
  nextOffset: number | null;
};
export type ListMemberOrdersApiArg = {
  offset?: number;
};
export type GetDiningTableByTokenApiResponse =
  /** status 200 Success */ PublicDiningTable;
export type GetDiningTableByTokenApiArg = {
  storeSlug: string;
  diningTableToken: string;
};
export type GetNumberDisplayApiResponse =
  /** status 200 Success */ NumberDisplay;
export type GetNumberDisplayApiArg = {
  storeSlug: string;
  displayToken: string;
};
export type RegisterMemberApiResponse = /** status 200 Success */ {
  token: string;
};
export type RegisterMemberApiArg = {
  storeSlug: string;
  body: {
    phone: string;
    name: string;
    consent: true;
  };
};
export type GetMenuApiResponse = /** status 200 Success */ Menu;
export type GetMenuApiArg = {
  storeSlug: string;
};
export type GetMemberOrderApiResponse = /** status 200 Success */ MemberOrder;
export type GetMemberOrderApiArg = {
  orderId: string;
};
export type CancelMemberOrderApiResponse =
  /** status 200 Success */ MemberOrder;
export type CancelMemberOrderApiArg = {
  orderId: string;
  "Idempotency-Key": string;
};
export type GetStorefrontApiResponse = /** status 200 Success */ Storefront;
export type GetStorefrontApiArg = {
  storeSlug: string;
};
export type Quote = {
  /** In the currency's minor unit */
  subtotal: number;
  /** In the currency's minor unit */
  discount: number;
  /** In the currency's minor unit */
  deliveryFee: number;
  /** In the currency's minor unit */
  total: number;
  points: number;
  delivery: {
    distanceMeters: number | null;
    isOutsideArea: boolean;
    isBelowMinimum: boolean;
  } | null;
};
export type OrderMode = "pickup" | "delivery" | "dine_in";
export type OrderStatus =
  | "pending"
  | "accepted"
  | "ready"
  | "out_for_delivery"
  | "completed"
  | "cancelled"
  | "rejected"
  | "written_off";
export type Coordinates = {
  latitude: number;
  longitude: number;
};
export type OrderDelivery = {
  address: string;
  coordinates: Coordinates | null;
  distanceMeters: number | null;
  instructions: string | null;
  phone: string | null;
};
export type OrderLine = {
  itemId: string;
  name: string;
  options: {
    choiceId: string;
    groupName: string;
    name: string;
    priceDelta: number;
  }[];
  /** In the currency's minor unit */
  unitPrice: number;
  quantity: number;
  note: string;
};
export type PaymentMethod = "cash" | "card" | "transfer" | "balance";
export type MemberSummary = {
  id: string;
  name: string;
  /** E.164, or masked to the last 4 digits without members.view */
  phone: string;
  points: number;
  balance: number;
  lastVisitAt: string | null;
};
export type OrderEvent = {
  type: "created" | "status_changed" | "paid" | "refunded";
  status: OrderStatus;
  amount: number | null;
  paymentMethod: PaymentMethod | null;
  reason: string | null;
  staffName: string | null;
  occurredAt: string;
};
export type OrderDetail = {
  /** In the currency's minor unit */
  subtotal: number;
  /** In the currency's minor unit */
  discount: number;
  /** In the currency's minor unit */
  deliveryFee: number;
  /** In the currency's minor unit */
  total: number;
  id: string;
  number: number;
  businessDate: string;
  mode: OrderMode;
  status: OrderStatus;
  statusSequence: OrderStatus[];
  statusReason: string | null;
  diningTableLabel: string | null;
  delivery: OrderDelivery | null;
  note: string;
  lines: OrderLine[];
  couponTitle: string | null;
  paid: boolean;
  paymentMethod: PaymentMethod | null;
  /** In the currency's minor unit */
  refundedTotal: number;
  scheduledFor: string | null;
  dueAt: string;
  createdAt: string;
  isManual: boolean;
  diningTableId: string | null;
  /** Null for a walk-in; empty for a deleted member */
  memberName: string | null;
  member: MemberSummary | null;
  /** If true, a balance payment needs no proof of identity */
  isFromVerifiedDevice: boolean;
  events: OrderEvent[];
};
export type ApiError =
  | {
      code: "VALIDATION_FAILED";
      message: string;
      details: {
        issues: {
          path: string;
          message: string;
        }[];
      };
    }
  | {
      code: "REQUEST_MALFORMED";
      message: string;
    }
  | {
      code: "IDEMPOTENCY_KEY_INVALID";
      message: string;
    }
  | {
      code: "UNAUTHENTICATED";
      message: string;
    }
  | {
      code: "FORBIDDEN";
      message: string;
    }
  | {
      code: "STORE_REQUIRED";
      message: string;
    }
  | {
      code: "NOT_FOUND";
      message: string;
    }
  | {
      code: "IDEMPOTENCY_KEY_REUSED";
      message: string;
    }
  | {
      code: "PAYLOAD_TOO_LARGE";
      message: string;
    }
  | {
      code: "AMOUNT_TOO_LARGE";
      message: string;
    }
  | {
      code: "PHONE_INVALID";
      message: string;
    }
  | {
      code: "SIGN_IN_CODE_INVALID";
      message: string;
    }
  | {
      code: "SIGN_IN_CODE_EXPIRED";
      message: string;
    }
  | {
      code: "RATE_LIMITED";
      message: string;
      details: {
        retryAfterSeconds: number;
      };
    }
  | {
      code: "INTERNAL_ERROR";
      message: string;
    }
  | {
      code: "EMAIL_UNAVAILABLE";
      message: string;
    }
  | {
      code: "DAY_ALREADY_CLOSED";
      message: string;
    }
  | {
      code: "EXPECTED_CASH_CHANGED";
      message: string;
      details: {
        expectedCash: number;
      };
    }
  | {
      code: "BUSINESS_DATE_IN_FUTURE";
      message: string;
    }
  | {
      code: "LEDGER_FIELD_READ_ONLY";
      message: string;
    }
  | {
      code: "LEDGER_REASON_REQUIRED";
      message: string;
    }
  | {
      code: "PERIOD_INVALID";
      message: string;
    }
  | {
      code: "BALANCE_INSUFFICIENT";
      message: string;
    }
  | {
      code: "POINTS_INSUFFICIENT";
      message: string;
    }
  | {
      code: "DEVICE_NOT_VERIFIED";
      message: string;
    }
  | {
      code: "CATEGORY_LIMIT_REACHED";
      message: string;
      details: {
        maxCount: number;
      };
    }
  | {
      code: "ITEM_LIMIT_REACHED";
      message: string;
      details: {
        maxCount: number;
      };
    }
  | {
      code: "PHOTO_INVALID";
      message: string;
    }
  | {
      code: "ORDER_STATUS_CONFLICT";
      message: string;
      details: {
        order: OrderDetail;
      };
    }
  | {
      code: "ORDER_ALREADY_PAID";
      message: string;
    }
  | {
      code: "ORDER_NOT_PAYABLE";
      message: string;
    }
  | {
      code: "ORDER_NOT_REFUNDABLE";
      message: string;
    }
  | {
      code: "ORDER_MEMBER_MISSING";
      message: string;
    }
  | {
      code: "REFUND_TOO_LARGE";
      message: string;
      details: {
        refundableAmount: number;
      };
    }
  | {
      code: "PAYER_NOT_VERIFIED";
      message: string;
    }
  | {
      code: "PAYER_CODE_INVALID";
      message: string;
    }
  | {
      code: "TOTAL_CHANGED";
      message: string;
      details: {
        total: number;
      };
    }
  | {
      code: "LINES_UNAVAILABLE";
      message: string;
      details: {
        lineIndexes: number[];
      };
    }
  | {
      code: "COUPON_UNAVAILABLE";
      message: string;
    }
  | {
      code: "COUPON_EXPIRED";
      message: string;
    }
  | {
      code: "COUPON_MIN_SPEND";
      message: string;
      details: {
        minSpend: number;
      };
    }
  | {
      code: "OPTION_SELECTION_INVALID";
      message: string;
      details: {
        lineIndex: number;
        groupName: string;
      };
    }
  | {
      code: "ORDER_TRANSITION_INVALID";
      message: string;
    }
  | {
      code: "ORDER_TIME_UNAVAILABLE";
      message: string;
      details: {
        nextSlot: string | null;
      };
    }
  | {
      code: "MODE_UNAVAILABLE";
      message: string;
    }
  | {
      code: "DINING_TABLE_TOKEN_INVALID";
      message: string;
    }
  | {
      code: "OUTSIDE_DELIVERY_AREA";
      message: string;
    }
  | {
      code: "BELOW_MIN_ORDER_SUBTOTAL";
      message: string;
      details: {
        minOrderSubtotal: number;
      };
    }
  | {
      code: "ROLE_EXCEEDS_CALLER";
      message: string;
    }
  | {
      code: "OWNER_ROLE_IMMUTABLE";
      message: string;
    }
  | {
      code: "LAST_OWNER";
      message: string;
    }
  | {
      code: "ROLE_IN_USE";
      message: string;
    }
  | {
      code: "ROLE_NAME_TAKEN";
      message: string;
    }
  | {
      code: "INVITE_ALREADY_USED";
      message: string;
    }
  | {
      code: "INVITE_INVALID";
      message: string;
    }
  | {
      code: "ALREADY_IN_STORE";
      message: string;
    }
  | {
      code: "CURRENCY_LOCKED";
      message: string;
    }
  | {
      code: "DINING_TABLE_LABEL_IN_USE";
      message: string;
    }
  | {
      code: "DINING_TABLE_LIMIT_REACHED";
      message: string;
      details: {
        maxCount: number;
      };
    }
  | {
      code: "OPENING_HOURS_OVERLAP";
      message: string;
      details: {
        weekday: number;
      };
    }
  | {
      code: "STORE_COORDINATES_REQUIRED";
      message: string;
    };
export type RequestedLine = {
  itemId: string;
  quantity: number;
  choiceIds?: string[];
  note?: string;
};
export type MemberOrder = {
  /** In the currency's minor unit */
  subtotal: number;
  /** In the currency's minor unit */
  discount: number;
  /** In the currency's minor unit */
  deliveryFee: number;
  /** In the currency's minor unit */
  total: number;
  id: string;
  number: number;
  businessDate: string;
  mode: OrderMode;
  status: OrderStatus;
  statusSequence: OrderStatus[];
  statusReason: string | null;
  diningTableLabel: string | null;
  delivery: OrderDelivery | null;
  note: string;
  lines: OrderLine[];
  couponTitle: string | null;
  paid: boolean;
  paymentMethod: PaymentMethod | null;
  /** In the currency's minor unit */
  refundedTotal: number;
  scheduledFor: string | null;
  dueAt: string;
  createdAt: string;
  /** Earned when the order is paid and completed */
  points: number;
};
export type PublicDiningTable = {
  label: string;
};
export type NumberDisplay = {
  /** Earliest due first */
  preparingNumbers: number[];
  /** Most recently changed first */
  readyNumbers: number[];
};
export type Category = {
  id: string;
  name: string;
};
export type OptionChoice = {
  /** Chosen by the client and kept across edits, because carts refer to it */
  id: string;
  name: string;
  priceDelta: number;
  soldOut: boolean;
};
export type OptionGroup = {
  id: string;
  name: string;
  minSelections: number;
  maxSelections: number;
  choices: OptionChoice[];
};
export type MenuItem = {
  id: string;
  categoryId: string;
  name: string;
  description: string;
  allergens: string;
  /** In the currency's minor unit */
  price: number;
  photo: {
    thumbnailPath: string;
    largePath: string;
  } | null;
  optionGroups: OptionGroup[];
  soldOut: boolean;
};
export type Menu = {
  categories: Category[];
  items: MenuItem[];
};
export type OpeningInterval = {
  /** 1 is Monday */
  weekday: number;
  startTime: string;
  /** At or before startTime, it falls on the next date */
  endTime: string;
};
export type Availability = {
  state: "open" | "paused" | "closed";
  /** Null while closed, and while open around the clock */
  closesAt: string | null;
  nextOpensAt: string | null;
  pausedUntil: string | null;
};
export type Storefront = {
  name: string;
  address: string;
  phone: string;
  timeZone: string;
  countryCode: string;
  currencyCode: string;
  openingHours: OpeningInterval[];
  coordinates: Coordinates | null;
  radiusKm: number;
  slug: string;
  currencyDigits: number;
  modes: OrderMode[];
  /** In the currency's minor unit */
  deliveryFee: number;
  /** In the currency's minor unit */
  minOrderSubtotal: number;
  preparationMinutes: number;
  availability: Availability;
  orderSlots: string[];
  pinnedAnnouncement: string | null;
  mapArchiveUrl: string | null;
};
export const {
  useQuoteGuestOrderQuery,
  useLazyQuoteGuestOrderQuery,
  useQuoteMemberOrderQuery,
  useLazyQuoteMemberOrderQuery,
  useCreateOrderMutation,
  useListMemberOrdersQuery,
  useLazyListMemberOrdersQuery,
  useGetDiningTableByTokenQuery,
  useLazyGetDiningTableByTokenQuery,
  useGetNumberDisplayQuery,
  useLazyGetNumberDisplayQuery,
  useRegisterMemberMutation,
  useGetMenuQuery,
  useLazyGetMenuQuery,
  useGetMemberOrderQuery,
  useLazyGetMemberOrderQuery,
  useCancelMemberOrderMutation,
  useGetStorefrontQuery,
  useLazyGetStorefrontQuery,
} = injectedRtkApi;
