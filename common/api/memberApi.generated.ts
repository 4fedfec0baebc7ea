import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Orders",
  "Marketing",
  "Members",
  "Notifications",
  "DiningTables",
  "Store",
  "Reservations",
  "Ledger",
  "Audit",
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
      getOrderSubmission: build.query<
        GetOrderSubmissionApiResponse,
        GetOrderSubmissionApiArg
      >({
        query: (queryArg) => ({
          url: `/member/order-submissions/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
        }),
        providesTags: ["Orders"],
      }),
      listMemberCoupons: build.query<
        ListMemberCouponsApiResponse,
        ListMemberCouponsApiArg
      >({
        query: () => ({ url: `/member/coupons` }),
        providesTags: ["Marketing", "Members"],
      }),
      getRewardCatalog: build.query<
        GetRewardCatalogApiResponse,
        GetRewardCatalogApiArg
      >({
        query: () => ({ url: `/member/rewards` }),
        providesTags: ["Marketing", "Members"],
      }),
      redeemReward: build.mutation<RedeemRewardApiResponse, RedeemRewardApiArg>(
        {
          query: (queryArg) => ({
            url: `/member/rewards/${encodeURIComponent(String(queryArg.couponTemplateId))}/redemptions`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Marketing", "Members", "Notifications"],
        },
      ),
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
      getMemberAccount: build.query<
        GetMemberAccountApiResponse,
        GetMemberAccountApiArg
      >({
        query: () => ({ url: `/member/account` }),
        providesTags: ["Members"],
      }),
      updateMemberAccount: build.mutation<
        UpdateMemberAccountApiResponse,
        UpdateMemberAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/member/account`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Members", "Orders", "Reservations"],
      }),
      deleteMemberAccount: build.mutation<
        DeleteMemberAccountApiResponse,
        DeleteMemberAccountApiArg
      >({
        query: () => ({ url: `/member/account`, method: "DELETE" }),
        invalidatesTags: [
          "Members",
          "Orders",
          "Reservations",
          "Marketing",
          "Ledger",
          "Audit",
        ],
      }),
      listAccountPointTransactions: build.query<
        ListAccountPointTransactionsApiResponse,
        ListAccountPointTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/member/point-transactions`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Members"],
      }),
      listAccountBalanceTransactions: build.query<
        ListAccountBalanceTransactionsApiResponse,
        ListAccountBalanceTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/member/balance-transactions`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Members"],
      }),
      setMemberPin: build.mutation<SetMemberPinApiResponse, SetMemberPinApiArg>(
        {
          query: (queryArg) => ({
            url: `/member/pin`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["Members", "Marketing"],
        },
      ),
      verifyDeviceByPin: build.mutation<
        VerifyDeviceByPinApiResponse,
        VerifyDeviceByPinApiArg
      >({
        query: (queryArg) => ({
          url: `/member/device/verification`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "Members",
          "Orders",
          "Reservations",
          "Marketing",
          "Notifications",
        ],
      }),
      createMemberCode: build.mutation<
        CreateMemberCodeApiResponse,
        CreateMemberCodeApiArg
      >({
        query: () => ({ url: `/member/device/code`, method: "POST" }),
        invalidatesTags: [],
      }),
      signOutMember: build.mutation<
        SignOutMemberApiResponse,
        SignOutMemberApiArg
      >({
        query: () => ({ url: `/member/device`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/menu`,
        }),
        providesTags: ["Menu"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/member/notifications`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getInboxSummary: build.query<
        GetInboxSummaryApiResponse,
        GetInboxSummaryApiArg
      >({
        query: () => ({ url: `/member/inbox` }),
        providesTags: ["Notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/member/inbox/read-marker`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Notifications"],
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
      getReservationAvailability: build.query<
        GetReservationAvailabilityApiResponse,
        GetReservationAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/reservation-availability`,
          params: {
            businessDate: queryArg.businessDate,
          },
        }),
        providesTags: ["Reservations", "Store"],
      }),
      listMemberReservations: build.query<
        ListMemberReservationsApiResponse,
        ListMemberReservationsApiArg
      >({
        query: () => ({ url: `/member/reservations` }),
        providesTags: ["Reservations", "Members"],
      }),
      createReservation: build.mutation<
        CreateReservationApiResponse,
        CreateReservationApiArg
      >({
        query: (queryArg) => ({
          url: `/member/reservations`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Reservations"],
      }),
      cancelMemberReservation: build.mutation<
        CancelMemberReservationApiResponse,
        CancelMemberReservationApiArg
      >({
        query: (queryArg) => ({
          url: `/member/reservations/${encodeURIComponent(String(queryArg.reservationId))}/cancellation`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Reservations", "Notifications"],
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
export type GetOrderSubmissionApiResponse = /** status 200 Success */ {
  /** Null if no order was made */
  orderId: string | null;
};
export type GetOrderSubmissionApiArg = {
  idempotencyKey: string;
};
export type ListMemberCouponsApiResponse = /** status 200 Success */ Coupon[];
export type ListMemberCouponsApiArg = void;
export type GetRewardCatalogApiResponse =
  /** status 200 Success */ RewardCatalog;
export type GetRewardCatalogApiArg = void;
export type RedeemRewardApiResponse = /** status 200 Success */ Coupon;
export type RedeemRewardApiArg = {
  couponTemplateId: string;
  "Idempotency-Key": string;
  body: {
    expectedPointsCost: number;
  };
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
export type GetMemberAccountApiResponse =
  /** status 200 Success */ MemberAccount;
export type GetMemberAccountApiArg = void;
export type UpdateMemberAccountApiResponse =
  /** status 200 Success */ MemberAccount;
export type UpdateMemberAccountApiArg = {
  body: {
    name?: string;
    birthday?: string | null;
    language?: Language;
    notificationsEnabled?: boolean;
  };
};
export type DeleteMemberAccountApiResponse = unknown;
export type DeleteMemberAccountApiArg = void;
export type ListAccountPointTransactionsApiResponse =
  /** status 200 Success */ {
    entries: AccountPointTransaction[];
    nextOffset: number | null;
  };
export type ListAccountPointTransactionsApiArg = {
  offset?: number;
};
export type ListAccountBalanceTransactionsApiResponse =
  /** status 200 Success */ {
    entries: AccountBalanceTransaction[];
    nextOffset: number | null;
  };
export type ListAccountBalanceTransactionsApiArg = {
  offset?: number;
};
export type SetMemberPinApiResponse = unknown;
export type SetMemberPinApiArg = {
  body: {
    memberPin: string;
  };
};
export type VerifyDeviceByPinApiResponse = unknown;
export type VerifyDeviceByPinApiArg = {
  body: {
    memberPin: string;
  };
};
export type CreateMemberCodeApiResponse = /** status 200 Success */ MemberCode;
export type CreateMemberCodeApiArg = void;
export type SignOutMemberApiResponse = unknown;
export type SignOutMemberApiArg = void;
export type GetMenuApiResponse = /** status 200 Success */ Menu;
export type GetMenuApiArg = {
  storeSlug: string;
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  entries: InboxNotification[];
  nextOffset: number | null;
};
export type ListNotificationsApiArg = {
  offset?: number;
};
export type GetInboxSummaryApiResponse = /** status 200 Success */ InboxSummary;
export type GetInboxSummaryApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    /** The highest one that the device has shown; later ones stay unread */
    maxNotificationId: number;
  };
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
export type GetReservationAvailabilityApiResponse =
  /** status 200 Success */ ReservationAvailability;
export type GetReservationAvailabilityApiArg = {
  storeSlug: string;
  /** Defaults to the first date that has slots */
  businessDate?: string;
};
export type ListMemberReservationsApiResponse =
  /** status 200 Success */ MemberReservation[];
export type ListMemberReservationsApiArg = void;
export type CreateReservationApiResponse =
  /** status 200 Success */ MemberReservation;
export type CreateReservationApiArg = {
  "Idempotency-Key": string;
  body: {
    startsAt: string;
    partySize: number;
    note?: string;
  };
};
export type CancelMemberReservationApiResponse =
  /** status 200 Success */ MemberReservation;
export type CancelMemberReservationApiArg = {
  reservationId: string;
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
  /** Null without a member; empty for a deleted member */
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
      code: "REQUEST_ALREADY_APPLIED";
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
      code: "IMPORT_CONTENT_TOO_LARGE";
      message: string;
    }
  | {
      code: "IMPORT_TOO_MANY_ROWS";
      message: string;
      details: {
        maxCount: number;
      };
    }
  | {
      code: "IMPORT_FILE_EMPTY";
      message: string;
    }
  | {
      code: "IMPORT_NOT_UTF8";
      message: string;
    }
  | {
      code: "IMPORT_QUOTES_INVALID";
      message: string;
      details: {
        rowNumber: number;
      };
    }
  | {
      code: "IMPORT_WORKBOOK_INVALID";
      message: string;
    }
  | {
      code: "IMPORT_QUEUE_FULL";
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
      code: "REWARD_REQUIRES_MEMBER_PIN";
      message: string;
    }
  | {
      code: "REWARD_COST_CHANGED";
      message: string;
      details: {
        pointsCost: number;
      };
    }
  | {
      code: "ANNOUNCEMENT_ALREADY_SENT";
      message: string;
    }
  | {
      code: "SEGMENT_EMPTY";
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
      code: "PHONE_IN_USE";
      message: string;
    }
  | {
      code: "MEMBER_HAS_BALANCE";
      message: string;
    }
  | {
      code: "MEMBER_HAS_OPEN_ORDERS";
      message: string;
    }
  | {
      code: "TOP_UP_ALREADY_RETURNED";
      message: string;
    }
  | {
      code: "PAYOUT_TOO_LARGE";
      message: string;
      details: {
        maxAmount: number;
      };
    }
  | {
      code: "MEMBER_CODE_INVALID";
      message: string;
    }
  | {
      code: "MEMBER_PIN_INVALID";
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
      code: "RESERVATION_STATUS_CONFLICT";
      message: string;
      details: {
        status:
          | "pending"
          | "confirmed"
          | "declined"
          | "seated"
          | "no_show"
          | "cancelled";
      };
    }
  | {
      code: "SEATS_UNAVAILABLE";
      message: string;
    }
  | {
      code: "RESERVATION_TRANSITION_INVALID";
      message: string;
    }
  | {
      code: "RESERVATION_TIME_UNAVAILABLE";
      message: string;
    }
  | {
      code: "RESERVATION_TOO_FAR_AHEAD";
      message: string;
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
export type CouponType = "amount" | "percent";
export type CouponStatus = "issued" | "reserved" | "used" | "expired";
export type Coupon = {
  id: string;
  title: string;
  type: CouponType;
  /** A percentage, or an amount in the currency's minor unit */
  value: number;
  /** In the currency's minor unit */
  minSpend: number;
  status: CouponStatus;
  expiresAt: string;
  lastValidDate: string;
};
export type Reward = {
  id: string;
  title: string;
  type: CouponType;
  /** A percentage, or an amount in the currency's minor unit */
  value: number;
  /** In the currency's minor unit */
  minSpend: number;
  /** Local days after the day of issue */
  validDays: number;
  pointsCost: number;
};
export type RewardCatalog = {
  /** Null where this device may not see points */
  points: number | null;
  redemptionAccess: "allowed" | "device_not_verified" | "member_pin_required";
  /** Lowest pointsCost first */
  rewards: Reward[];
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
export type Language = "en" | "es" | "zh";
export type MemberAccount = {
  /** Whether this device is verified */
  isVerified: boolean;
  /** On an unverified device, the name typed at sign-in */
  name: string;
  phone: string;
  notificationsEnabled: boolean;
  hasMemberPin: boolean;
  /** Null on an unverified device once the member has a memberPin */
  points: number | null;
  /** Null on an unverified device */
  balance: number | null;
  /** MM-DD. Null on an unverified device */
  birthday: string | null;
  /** Of push notifications. Null on an unverified device */
  language: Language | null;
  /** Null on an unverified device */
  registeredAt: string | null;
};
export type AccountPointTransaction = {
  id: string;
  kind: "order" | "refund" | "reward" | "adjustment" | "opening";
  /** Signed change */
  amount: number;
  createdAt: string;
};
export type AccountBalanceTransaction = {
  id: string;
  kind:
    | "top_up"
    | "bonus"
    | "top_up_void"
    | "bonus_void"
    | "payout"
    | "bonus_forfeit"
    | "payment"
    | "refund"
    | "adjustment"
    | "opening";
  /** Signed change */
  amount: number;
  createdAt: string;
};
export type MemberCode = {
  code: string;
  lifetimeSeconds: number;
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
export type NotificationContent =
  | {
      type: "announcement";
      announcementId?: string;
      text: string;
    }
  | {
      type: "coupon_issued";
      title: string;
      expiresAt: string;
    }
  | {
      type: "coupon_expiring";
      title: string;
      expiresAt: string;
    }
  | {
      type: "order_status";
      orderId: string;
      number: number;
      mode: "pickup" | "delivery" | "dine_in";
      status:
        | "pending"
        | "accepted"
        | "ready"
        | "out_for_delivery"
        | "completed"
        | "cancelled"
        | "rejected"
        | "written_off";
    }
  | {
      type: "reservation_status";
      reservationId: string;
      startsAt: string;
      partySize: number;
      status:
        | "pending"
        | "confirmed"
        | "declined"
        | "seated"
        | "no_show"
        | "cancelled";
    }
  | {
      type: "reservation_reminder";
      reservationId: string;
      startsAt: string;
      partySize: number;
    };
export type InboxNotification = {
  /** Increases with each notification */
  id: number;
  content: NotificationContent;
  createdAt: string;
  read: boolean;
};
export type InboxSummary = {
  unreadCount: number;
};
export type DayPeriod = "night" | "morning" | "afternoon" | "evening";
export type ReservationSlot = {
  startsAt: string;
  dayPeriod: DayPeriod;
  /** 0 when no seat is available */
  maxPartySize: number;
};
export type ReservationAvailability = {
  /** From the current businessDate to the last one that can be reserved */
  dates: {
    businessDate: string;
    hasSlots: boolean;
  }[];
  /** The date of `slots` */
  businessDate: string;
  maxPartySize: number;
  slots: ReservationSlot[];
};
export type ReservationStatus =
  "pending" | "confirmed" | "declined" | "seated" | "no_show" | "cancelled";
export type MemberReservation = {
  id: string;
  startsAt: string;
  partySize: number;
  note: string;
  status: ReservationStatus;
  /** The store still expects the party, and the member can cancel */
  upcoming: boolean;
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
  useGetOrderSubmissionQuery,
  useLazyGetOrderSubmissionQuery,
  useListMemberCouponsQuery,
  useLazyListMemberCouponsQuery,
  useGetRewardCatalogQuery,
  useLazyGetRewardCatalogQuery,
  useRedeemRewardMutation,
  useGetDiningTableByTokenQuery,
  useLazyGetDiningTableByTokenQuery,
  useGetNumberDisplayQuery,
  useLazyGetNumberDisplayQuery,
  useRegisterMemberMutation,
  useGetMemberAccountQuery,
  useLazyGetMemberAccountQuery,
  useUpdateMemberAccountMutation,
  useDeleteMemberAccountMutation,
  useListAccountPointTransactionsQuery,
  useLazyListAccountPointTransactionsQuery,
  useListAccountBalanceTransactionsQuery,
  useLazyListAccountBalanceTransactionsQuery,
  useSetMemberPinMutation,
  useVerifyDeviceByPinMutation,
  useCreateMemberCodeMutation,
  useSignOutMemberMutation,
  useGetMenuQuery,
  useLazyGetMenuQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetInboxSummaryQuery,
  useLazyGetInboxSummaryQuery,
  useMarkNotificationsReadMutation,
  useGetMemberOrderQuery,
  useLazyGetMemberOrderQuery,
  useCancelMemberOrderMutation,
  useGetReservationAvailabilityQuery,
  useLazyGetReservationAvailabilityQuery,
  useListMemberReservationsQuery,
  useLazyListMemberReservationsQuery,
  useCreateReservationMutation,
  useCancelMemberReservationMutation,
  useGetStorefrontQuery,
  useLazyGetStorefrontQuery,
} = injectedRtkApi;
