import { baseApi as api } from './baseApi';
export const addTagTypes = ['Store', 'Staff', 'Orders', 'Members', 'Marketing', 'Menu', 'Ledger'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      sendSignInCode: build.mutation<SendSignInCodeApiResponse, SendSignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/sign-in-codes`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/session`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: () => ({ url: `/session` }),
        providesTags: ['Store', 'Staff'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/session`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      quoteManualOrder: build.query<QuoteManualOrderApiResponse, QuoteManualOrderApiArg>({
        query: (queryArg) => ({
          url: `/quotes`,
          method: 'POST',
          body: queryArg.body,
        }),
        providesTags: ['Menu', 'Store', 'Marketing'],
      }),
      createManualOrder: build.mutation<CreateManualOrderApiResponse, CreateManualOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Orders', 'Members', 'Marketing'],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: () => ({ url: `/orders` }),
        providesTags: ['Orders'],
      }),
      searchMembers: build.query<SearchMembersApiResponse, SearchMembersApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ['Members'],
      }),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
        }),
        providesTags: ['Members'],
      }),
      getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/menu`,
        }),
        providesTags: ['Menu'],
      }),
      getEditableMenu: build.query<GetEditableMenuApiResponse, GetEditableMenuApiArg>({
        query: () => ({ url: `/menu` }),
        providesTags: ['Menu'],
      }),
      createCategory: build.mutation<CreateCategoryApiResponse, CreateCategoryApiArg>({
        query: (queryArg) => ({
          url: `/categories`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Menu'],
      }),
      createItem: build.mutation<CreateItemApiResponse, CreateItemApiArg>({
        query: (queryArg) => ({
          url: `/items`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Menu'],
      }),
      setItemSoldOut: build.mutation<SetItemSoldOutApiResponse, SetItemSoldOutApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.itemId))}/sold-out`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Menu'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ['Orders', 'Members'],
      }),
      updateOrderStatus: build.mutation<UpdateOrderStatusApiResponse, UpdateOrderStatusApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/status`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Orders', 'Members', 'Ledger'],
      }),
      recordPayment: build.mutation<RecordPaymentApiResponse, RecordPaymentApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/payment`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Orders', 'Members', 'Ledger'],
      }),
      createStore: build.mutation<CreateStoreApiResponse, CreateStoreApiArg>({
        query: (queryArg) => ({
          url: `/store`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Store'],
      }),
      getSetupProgress: build.query<GetSetupProgressApiResponse, GetSetupProgressApiArg>({
        query: () => ({ url: `/store/setup-progress` }),
        providesTags: ['Store', 'Menu'],
      }),
      markQrShared: build.mutation<MarkQrSharedApiResponse, MarkQrSharedApiArg>({
        query: () => ({ url: `/store/qr-shared`, method: 'PUT' }),
        invalidatesTags: ['Store'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as staffApi };
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type SignInApiResponse = /** status 200 Success */ {
  token: string;
};
export type SignInApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type GetSessionApiResponse = /** status 200 Success */ Session;
export type GetSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type QuoteManualOrderApiResponse = /** status 200 Success */ Quote;
export type QuoteManualOrderApiArg = {
  body: {
    mode: OrderMode;
    lines: RequestedLine[];
    deliveryCoordinates?: Coordinates;
    couponId?: string;
    memberId?: string;
  };
};
export type CreateManualOrderApiResponse = /** status 200 Success */ OrderDetail;
export type CreateManualOrderApiArg = {
  'Idempotency-Key': string;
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
      coordinates?: Coordinates;
      instructions?: string;
      phone?: string;
    };
    memberId?: string;
    diningTableId?: string;
  };
};
export type ListOrdersApiResponse = /** status 200 Success */ OrderBoard;
export type ListOrdersApiArg = void;
export type SearchMembersApiResponse = /** status 200 Success */ {
  entries: MemberSummary[];
  nextOffset: number | null;
};
export type SearchMembersApiArg = {
  offset?: number;
};
export type GetMemberApiResponse = /** status 200 Success */ MemberSummary;
export type GetMemberApiArg = {
  memberId: string;
};
export type GetMenuApiResponse = /** status 200 Success */ Menu;
export type GetMenuApiArg = {
  storeSlug: string;
};
export type GetEditableMenuApiResponse = /** status 200 Success */ EditableMenu;
export type GetEditableMenuApiArg = void;
export type CreateCategoryApiResponse = /** status 200 Success */ Category;
export type CreateCategoryApiArg = {
  'Idempotency-Key': string;
  body: {
    name: string;
  };
};
export type CreateItemApiResponse = /** status 200 Success */ EditableItem;
export type CreateItemApiArg = {
  'Idempotency-Key': string;
  body: {
    categoryId: string;
    name: string;
    /** In the currency's minor unit */
    price: number;
    cost?: number | null;
    description?: string;
    allergens?: string;
    optionGroups?: OptionGroup[];
    soldOut?: boolean;
  };
};
export type SetItemSoldOutApiResponse = unknown;
export type SetItemSoldOutApiArg = {
  itemId: string;
  body: {
    soldOut: boolean;
  };
};
export type GetOrderApiResponse = /** status 200 Success */ OrderDetail;
export type GetOrderApiArg = {
  orderId: string;
};
export type UpdateOrderStatusApiResponse = /** status 200 Success */ OrderDetail;
export type UpdateOrderStatusApiArg = {
  orderId: string;
  'Idempotency-Key': string;
  body: {
    status: 'accepted' | 'ready' | 'out_for_delivery' | 'completed' | 'cancelled' | 'rejected';
    expectedStatus: OrderStatus;
    reason?: string;
    /** When a queued action happened; capped at the server's time */
    occurredAt?: string;
  };
};
export type RecordPaymentApiResponse = /** status 200 Success */ OrderDetail;
export type RecordPaymentApiArg = {
  orderId: string;
  'Idempotency-Key': string;
  body: {
    paymentMethod: ExternalPaymentMethod;
    /** When a queued action happened; capped at the server's time */
    occurredAt?: string;
  };
};
export type CreateStoreApiResponse = /** status 200 Success */ Store;
export type CreateStoreApiArg = {
  'Idempotency-Key': string;
  body: {
    name: string;
    address: string;
    phone: string;
    timeZone: string;
    countryCode: string;
    currencyCode: string;
    openingHours: OpeningInterval[];
    businessDayStartTime: string;
    coordinates: Coordinates | null;
    radiusKm: number;
    ownerName: string;
  };
};
export type GetSetupProgressApiResponse = /** status 200 Success */ SetupProgress;
export type GetSetupProgressApiArg = void;
export type MarkQrSharedApiResponse = unknown;
export type MarkQrSharedApiArg = void;
export type OrderMode = 'pickup' | 'delivery' | 'dine_in';
export type OrderStatus =
  'pending' | 'accepted' | 'ready' | 'out_for_delivery' | 'completed' | 'cancelled' | 'rejected' | 'written_off';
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
export type PaymentMethod = 'cash' | 'card' | 'transfer' | 'balance';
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
  type: 'created' | 'status_changed' | 'paid' | 'refunded';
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
  events: OrderEvent[];
};
export type ApiError =
  | {
      code: 'VALIDATION_FAILED';
      message: string;
      details: {
        issues: {
          path: string;
          message: string;
        }[];
      };
    }
  | {
      code: 'REQUEST_MALFORMED';
      message: string;
    }
  | {
      code: 'IDEMPOTENCY_KEY_INVALID';
      message: string;
    }
  | {
      code: 'UNAUTHENTICATED';
      message: string;
    }
  | {
      code: 'FORBIDDEN';
      message: string;
    }
  | {
      code: 'STORE_REQUIRED';
      message: string;
    }
  | {
      code: 'NOT_FOUND';
      message: string;
    }
  | {
      code: 'IDEMPOTENCY_KEY_REUSED';
      message: string;
    }
  | {
      code: 'PAYLOAD_TOO_LARGE';
      message: string;
    }
  | {
      code: 'AMOUNT_TOO_LARGE';
      message: string;
    }
  | {
      code: 'PHONE_INVALID';
      message: string;
    }
  | {
      code: 'SIGN_IN_CODE_INVALID';
      message: string;
    }
  | {
      code: 'SIGN_IN_CODE_EXPIRED';
      message: string;
    }
  | {
      code: 'RATE_LIMITED';
      message: string;
      details: {
        retryAfterSeconds: number;
      };
    }
  | {
      code: 'INTERNAL_ERROR';
      message: string;
    }
  | {
      code: 'EMAIL_UNAVAILABLE';
      message: string;
    }
  | {
      code: 'BALANCE_INSUFFICIENT';
      message: string;
    }
  | {
      code: 'POINTS_INSUFFICIENT';
      message: string;
    }
  | {
      code: 'DEVICE_NOT_VERIFIED';
      message: string;
    }
  | {
      code: 'ORDER_STATUS_CONFLICT';
      message: string;
      details: {
        order: OrderDetail;
      };
    }
  | {
      code: 'ORDER_ALREADY_PAID';
      message: string;
    }
  | {
      code: 'ORDER_NOT_PAYABLE';
      message: string;
    }
  | {
      code: 'TOTAL_CHANGED';
      message: string;
      details: {
        total: number;
      };
    }
  | {
      code: 'LINES_UNAVAILABLE';
      message: string;
      details: {
        lineIndexes: number[];
      };
    }
  | {
      code: 'COUPON_UNAVAILABLE';
      message: string;
    }
  | {
      code: 'COUPON_EXPIRED';
      message: string;
    }
  | {
      code: 'COUPON_MIN_SPEND';
      message: string;
      details: {
        minSpend: number;
      };
    }
  | {
      code: 'OPTION_SELECTION_INVALID';
      message: string;
      details: {
        lineIndex: number;
        groupName: string;
      };
    }
  | {
      code: 'ORDER_TRANSITION_INVALID';
      message: string;
    }
  | {
      code: 'ORDER_TIME_UNAVAILABLE';
      message: string;
      details: {
        nextSlot: string | null;
      };
    }
  | {
      code: 'MODE_UNAVAILABLE';
      message: string;
    }
  | {
      code: 'DINING_TABLE_TOKEN_INVALID';
      message: string;
    }
  | {
      code: 'OUTSIDE_DELIVERY_AREA';
      message: string;
    }
  | {
      code: 'BELOW_MIN_ORDER_SUBTOTAL';
      message: string;
      details: {
        minOrderSubtotal: number;
      };
    }
  | {
      code: 'ALREADY_IN_STORE';
      message: string;
    }
  | {
      code: 'OPENING_HOURS_OVERLAP';
      message: string;
      details: {
        weekday: number;
      };
    };
export type Permission =
  | 'orders.manage'
  | 'menu.edit'
  | 'members.view'
  | 'members.adjust'
  | 'marketing.send'
  | 'accounts.edit'
  | 'reports.view'
  | 'staff.manage';
export type OpeningInterval = {
  /** 1 is Monday */
  weekday: number;
  startTime: string;
  /** At or before startTime, it falls on the next date */
  endTime: string;
};
export type Availability = {
  state: 'open' | 'paused' | 'closed';
  /** Null while closed, and while open around the clock */
  closesAt: string | null;
  nextOpensAt: string | null;
  pausedUntil: string | null;
};
export type Store = {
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
  id: string;
  memberPageUrl: string;
  /** The current businessDate */
  businessDate: string;
  businessDayStartTime: string;
  closedDates: string[];
  seatCapacity: number | null;
  autoAccept: boolean;
  voiceEnabled: boolean;
  voiceRepeatCount: number;
};
export type Membership = {
  staff: {
    id: string;
    displayName: string;
  };
  role: {
    id: string;
    name: string;
    isOwner: boolean;
    permissions: Permission[];
  };
  store: Store;
};
export type Session = {
  email: string;
  pushAvailable: boolean;
  membership: Membership | null;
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
export type RequestedLine = {
  itemId: string;
  quantity: number;
  choiceIds?: string[];
  note?: string;
};
export type Order = {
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
};
export type OrderBoard = {
  businessDate: string;
  orders: Order[];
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
export type EditableItem = {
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
  cost: number | null;
};
export type EditableMenu = {
  categories: Category[];
  items: EditableItem[];
};
export type ExternalPaymentMethod = 'cash' | 'card' | 'transfer';
export type SetupProgress = {
  hasItems: boolean;
  hasSharedQr: boolean;
};
export const {
  useSendSignInCodeMutation,
  useSignInMutation,
  useGetSessionQuery,
  useLazyGetSessionQuery,
  useSignOutMutation,
  useQuoteManualOrderQuery,
  useLazyQuoteManualOrderQuery,
  useCreateManualOrderMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useSearchMembersQuery,
  useLazySearchMembersQuery,
  useGetMemberQuery,
  useLazyGetMemberQuery,
  useGetMenuQuery,
  useLazyGetMenuQuery,
  useGetEditableMenuQuery,
  useLazyGetEditableMenuQuery,
  useCreateCategoryMutation,
  useCreateItemMutation,
  useSetItemSoldOutMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useUpdateOrderStatusMutation,
  useRecordPaymentMutation,
  useCreateStoreMutation,
  useGetSetupProgressQuery,
  useLazyGetSetupProgressQuery,
  useMarkQrSharedMutation,
} = injectedRtkApi;
