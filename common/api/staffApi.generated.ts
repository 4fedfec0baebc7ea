import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Marketing",
  "Store",
  "Audit",
  "Staff",
  "Orders",
  "Members",
  "Ledger",
  "DiningTables",
  "Menu",
  "Reservations",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAnnouncements: build.query<
        ListAnnouncementsApiResponse,
        ListAnnouncementsApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Marketing"],
      }),
      createAnnouncement: build.mutation<
        CreateAnnouncementApiResponse,
        CreateAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Marketing", "Store"],
      }),
      sendAnnouncement: build.mutation<
        SendAnnouncementApiResponse,
        SendAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.announcementId))}/delivery`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Marketing"],
      }),
      setAnnouncementPinned: build.mutation<
        SetAnnouncementPinnedApiResponse,
        SetAnnouncementPinnedApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.announcementId))}/pinned`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Marketing", "Store"],
      }),
      updateAnnouncementText: build.mutation<
        UpdateAnnouncementTextApiResponse,
        UpdateAnnouncementTextApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.announcementId))}/text`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Marketing", "Store"],
      }),
      deleteAnnouncement: build.mutation<
        DeleteAnnouncementApiResponse,
        DeleteAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.announcementId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Marketing", "Store"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            offset: queryArg.offset,
            topic: queryArg.topic,
          },
        }),
        providesTags: ["Audit"],
      }),
      sendSignInCode: build.mutation<
        SendSignInCodeApiResponse,
        SendSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/sign-in-codes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/session`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: () => ({ url: `/session` }),
        providesTags: ["Store", "Staff"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/session`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      listAutomations: build.query<
        ListAutomationsApiResponse,
        ListAutomationsApiArg
      >({
        query: () => ({ url: `/automations` }),
        providesTags: ["Marketing"],
      }),
      setAutomation: build.mutation<
        SetAutomationApiResponse,
        SetAutomationApiArg
      >({
        query: (queryArg) => ({
          url: `/automations/${encodeURIComponent(String(queryArg.trigger))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Marketing"],
      }),
      quoteManualOrder: build.query<
        QuoteManualOrderApiResponse,
        QuoteManualOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/quotes`,
          method: "POST",
          body: queryArg.body,
        }),
        providesTags: ["Menu", "Store", "Marketing"],
      }),
      createManualOrder: build.mutation<
        CreateManualOrderApiResponse,
        CreateManualOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Members", "Marketing"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: () => ({ url: `/orders` }),
        providesTags: ["Orders"],
      }),
      listCouponsOfMember: build.query<
        ListCouponsOfMemberApiResponse,
        ListCouponsOfMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/coupons`,
        }),
        providesTags: ["Marketing"],
      }),
      listCouponTemplates: build.query<
        ListCouponTemplatesApiResponse,
        ListCouponTemplatesApiArg
      >({
        query: () => ({ url: `/coupon-templates` }),
        providesTags: ["Marketing"],
      }),
      createCouponTemplate: build.mutation<
        CreateCouponTemplateApiResponse,
        CreateCouponTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/coupon-templates`,
          method: "POST",
          body: queryArg.couponTemplateInput,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Marketing"],
      }),
      updateCouponTemplate: build.mutation<
        UpdateCouponTemplateApiResponse,
        UpdateCouponTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/coupon-templates/${encodeURIComponent(String(queryArg.couponTemplateId))}`,
          method: "PUT",
          body: queryArg.couponTemplateInput,
        }),
        invalidatesTags: ["Marketing"],
      }),
      archiveCouponTemplate: build.mutation<
        ArchiveCouponTemplateApiResponse,
        ArchiveCouponTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/coupon-templates/${encodeURIComponent(String(queryArg.couponTemplateId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Marketing"],
      }),
      getSegmentCounts: build.query<
        GetSegmentCountsApiResponse,
        GetSegmentCountsApiArg
      >({
        query: () => ({ url: `/segment-counts` }),
        providesTags: ["Members"],
      }),
      issueCoupons: build.mutation<IssueCouponsApiResponse, IssueCouponsApiArg>(
        {
          query: (queryArg) => ({
            url: `/coupon-templates/${encodeURIComponent(String(queryArg.couponTemplateId))}/batches`,
            method: "POST",
            body: queryArg.audience,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Marketing"],
        },
      ),
      getDaySummary: build.query<GetDaySummaryApiResponse, GetDaySummaryApiArg>(
        {
          query: (queryArg) => ({
            url: `/day-summary`,
            params: {
              businessDate: queryArg.businessDate,
            },
          }),
          providesTags: ["Ledger", "Orders"],
        },
      ),
      listDayClosings: build.query<
        ListDayClosingsApiResponse,
        ListDayClosingsApiArg
      >({
        query: (queryArg) => ({
          url: `/day-closings`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Ledger"],
      }),
      createDayClosing: build.mutation<
        CreateDayClosingApiResponse,
        CreateDayClosingApiArg
      >({
        query: (queryArg) => ({
          url: `/day-closings`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Ledger", "Audit"],
      }),
      listDiningTables: build.query<
        ListDiningTablesApiResponse,
        ListDiningTablesApiArg
      >({
        query: () => ({ url: `/dining-tables` }),
        providesTags: ["DiningTables"],
      }),
      createDiningTable: build.mutation<
        CreateDiningTableApiResponse,
        CreateDiningTableApiArg
      >({
        query: (queryArg) => ({
          url: `/dining-tables`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["DiningTables"],
      }),
      createDiningTableRange: build.mutation<
        CreateDiningTableRangeApiResponse,
        CreateDiningTableRangeApiArg
      >({
        query: (queryArg) => ({
          url: `/dining-table-ranges`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["DiningTables"],
      }),
      renameDiningTable: build.mutation<
        RenameDiningTableApiResponse,
        RenameDiningTableApiArg
      >({
        query: (queryArg) => ({
          url: `/dining-tables/${encodeURIComponent(String(queryArg.diningTableId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["DiningTables"],
      }),
      deleteDiningTable: build.mutation<
        DeleteDiningTableApiResponse,
        DeleteDiningTableApiArg
      >({
        query: (queryArg) => ({
          url: `/dining-tables/${encodeURIComponent(String(queryArg.diningTableId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["DiningTables"],
      }),
      replaceDiningTableToken: build.mutation<
        ReplaceDiningTableTokenApiResponse,
        ReplaceDiningTableTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/dining-tables/${encodeURIComponent(String(queryArg.diningTableId))}/token`,
          method: "POST",
        }),
        invalidatesTags: ["DiningTables", "Audit"],
      }),
      exportMembers: build.query<ExportMembersApiResponse, ExportMembersApiArg>(
        {
          query: () => ({ url: `/exports/members` }),
          providesTags: ["Members"],
        },
      ),
      exportMenu: build.query<ExportMenuApiResponse, ExportMenuApiArg>({
        query: () => ({ url: `/exports/menu` }),
        providesTags: ["Menu"],
      }),
      exportOrders: build.query<ExportOrdersApiResponse, ExportOrdersApiArg>({
        query: (queryArg) => ({
          url: `/exports/orders`,
          params: {
            periodType: queryArg.periodType,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["Orders"],
      }),
      exportLedger: build.query<ExportLedgerApiResponse, ExportLedgerApiArg>({
        query: (queryArg) => ({
          url: `/exports/ledger`,
          params: {
            periodType: queryArg.periodType,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            kind: queryArg.kind,
            category: queryArg.category,
            paymentMethod: queryArg.paymentMethod,
          },
        }),
        providesTags: ["Ledger"],
      }),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: (queryArg) => ({
          url: `/exports/report`,
          params: {
            periodType: queryArg.periodType,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["Ledger"],
      }),
      previewMemberImport: build.mutation<
        PreviewMemberImportApiResponse,
        PreviewMemberImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/members/preview`,
          method: "POST",
          body: queryArg.body,
          params: {
            name: queryArg.name,
            lastName: queryArg.lastName,
            phone: queryArg.phone,
            points: queryArg.points,
            balance: queryArg.balance,
            birthday: queryArg.birthday,
            category: queryArg.category,
            price: queryArg.price,
            cost: queryArg.cost,
            description: queryArg.description,
            allergens: queryArg.allergens,
            handle: queryArg.handle,
            optionName1: queryArg.optionName1,
            optionValue1: queryArg.optionValue1,
            optionName2: queryArg.optionName2,
            optionValue2: queryArg.optionValue2,
            optionName3: queryArg.optionName3,
            optionValue3: queryArg.optionValue3,
            optionGroups: queryArg.optionGroups,
            soldOut: queryArg.soldOut,
            available: queryArg.available,
            archived: queryArg.archived,
            sheetIndex: queryArg.sheetIndex,
            dateOrder: queryArg.dateOrder,
            decimalMark: queryArg.decimalMark,
          },
        }),
        invalidatesTags: [],
      }),
      importMembers: build.mutation<
        ImportMembersApiResponse,
        ImportMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/members`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
          params: {
            name: queryArg.name,
            lastName: queryArg.lastName,
            phone: queryArg.phone,
            points: queryArg.points,
            balance: queryArg.balance,
            birthday: queryArg.birthday,
            category: queryArg.category,
            price: queryArg.price,
            cost: queryArg.cost,
            description: queryArg.description,
            allergens: queryArg.allergens,
            handle: queryArg.handle,
            optionName1: queryArg.optionName1,
            optionValue1: queryArg.optionValue1,
            optionName2: queryArg.optionName2,
            optionValue2: queryArg.optionValue2,
            optionName3: queryArg.optionName3,
            optionValue3: queryArg.optionValue3,
            optionGroups: queryArg.optionGroups,
            soldOut: queryArg.soldOut,
            available: queryArg.available,
            archived: queryArg.archived,
            sheetIndex: queryArg.sheetIndex,
            dateOrder: queryArg.dateOrder,
            decimalMark: queryArg.decimalMark,
          },
        }),
        invalidatesTags: ["Members", "Marketing", "Ledger", "Audit"],
      }),
      previewMenuImport: build.mutation<
        PreviewMenuImportApiResponse,
        PreviewMenuImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/menu/preview`,
          method: "POST",
          body: queryArg.body,
          params: {
            name: queryArg.name,
            lastName: queryArg.lastName,
            phone: queryArg.phone,
            points: queryArg.points,
            balance: queryArg.balance,
            birthday: queryArg.birthday,
            category: queryArg.category,
            price: queryArg.price,
            cost: queryArg.cost,
            description: queryArg.description,
            allergens: queryArg.allergens,
            handle: queryArg.handle,
            optionName1: queryArg.optionName1,
            optionValue1: queryArg.optionValue1,
            optionName2: queryArg.optionName2,
            optionValue2: queryArg.optionValue2,
            optionName3: queryArg.optionName3,
            optionValue3: queryArg.optionValue3,
            optionGroups: queryArg.optionGroups,
            soldOut: queryArg.soldOut,
            available: queryArg.available,
            archived: queryArg.archived,
            sheetIndex: queryArg.sheetIndex,
            dateOrder: queryArg.dateOrder,
            decimalMark: queryArg.decimalMark,
          },
        }),
        invalidatesTags: [],
      }),
      importMenu: build.mutation<ImportMenuApiResponse, ImportMenuApiArg>({
        query: (queryArg) => ({
          url: `/imports/menu`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
          params: {
            name: queryArg.name,
            lastName: queryArg.lastName,
            phone: queryArg.phone,
            points: queryArg.points,
            balance: queryArg.balance,
            birthday: queryArg.birthday,
            category: queryArg.category,
            price: queryArg.price,
            cost: queryArg.cost,
            description: queryArg.description,
            allergens: queryArg.allergens,
            handle: queryArg.handle,
            optionName1: queryArg.optionName1,
            optionValue1: queryArg.optionValue1,
            optionName2: queryArg.optionName2,
            optionValue2: queryArg.optionValue2,
            optionName3: queryArg.optionName3,
            optionValue3: queryArg.optionValue3,
            optionGroups: queryArg.optionGroups,
            soldOut: queryArg.soldOut,
            available: queryArg.available,
            archived: queryArg.archived,
            sheetIndex: queryArg.sheetIndex,
            dateOrder: queryArg.dateOrder,
            decimalMark: queryArg.decimalMark,
          },
        }),
        invalidatesTags: ["Menu", "Audit"],
      }),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: () => ({ url: `/invites` }),
        providesTags: ["Staff"],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Staff", "Audit"],
        },
      ),
      revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/${encodeURIComponent(String(queryArg.inviteId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Staff", "Audit"],
        },
      ),
      redeemInvite: build.mutation<RedeemInviteApiResponse, RedeemInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invite-redemptions`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Staff"],
        },
      ),
      listLedgerEntries: build.query<
        ListLedgerEntriesApiResponse,
        ListLedgerEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/ledger-entries`,
          params: {
            periodType: queryArg.periodType,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            kind: queryArg.kind,
            category: queryArg.category,
            paymentMethod: queryArg.paymentMethod,
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Ledger"],
      }),
      createLedgerEntry: build.mutation<
        CreateLedgerEntryApiResponse,
        CreateLedgerEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/ledger-entries`,
          method: "POST",
          body: queryArg.ledgerEntryInput,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Ledger", "Audit"],
      }),
      updateLedgerEntry: build.mutation<
        UpdateLedgerEntryApiResponse,
        UpdateLedgerEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/ledger-entries/${encodeURIComponent(String(queryArg.ledgerEntryId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Ledger", "Audit"],
      }),
      deleteLedgerEntry: build.mutation<
        DeleteLedgerEntryApiResponse,
        DeleteLedgerEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/ledger-entries/${encodeURIComponent(String(queryArg.ledgerEntryId))}`,
          method: "DELETE",
          params: {
            reason: queryArg.reason,
          },
        }),
        invalidatesTags: ["Ledger", "Audit"],
      }),
      searchMembers: build.query<SearchMembersApiResponse, SearchMembersApiArg>(
        {
          query: (queryArg) => ({
            url: `/members`,
            params: {
              offset: queryArg.offset,
              text: queryArg.text,
            },
          }),
          providesTags: ["Members"],
        },
      ),
      createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Members", "Marketing", "Audit"],
        },
      ),
      getMemberTotals: build.query<
        GetMemberTotalsApiResponse,
        GetMemberTotalsApiArg
      >({
        query: () => ({ url: `/member-totals` }),
        providesTags: ["Members"],
      }),
      lookUpMember: build.mutation<LookUpMemberApiResponse, LookUpMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/member-lookups`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: [],
        },
      ),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
        }),
        providesTags: ["Members"],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
            method: "PATCH",
            body: queryArg.body,
          }),
          invalidatesTags: ["Members", "Orders", "Reservations", "Audit"],
        },
      ),
      deleteMember: build.mutation<DeleteMemberApiResponse, DeleteMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
            method: "DELETE",
          }),
          invalidatesTags: [
            "Members",
            "Orders",
            "Reservations",
            "Marketing",
            "Ledger",
            "Audit",
          ],
        },
      ),
      verifyMemberDevice: build.mutation<
        VerifyMemberDeviceApiResponse,
        VerifyMemberDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/device-verifications`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Members", "Orders", "Audit"],
      }),
      listPointTransactions: build.query<
        ListPointTransactionsApiResponse,
        ListPointTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/point-transactions`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Members"],
      }),
      listBalanceTransactions: build.query<
        ListBalanceTransactionsApiResponse,
        ListBalanceTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/balance-transactions`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["Members"],
      }),
      adjustMemberPoints: build.mutation<
        AdjustMemberPointsApiResponse,
        AdjustMemberPointsApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/point-adjustments`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Members", "Audit"],
      }),
      adjustMemberBalance: build.mutation<
        AdjustMemberBalanceApiResponse,
        AdjustMemberBalanceApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/balance-adjustments`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Members", "Audit"],
      }),
      createTopUp: build.mutation<CreateTopUpApiResponse, CreateTopUpApiArg>({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/top-ups`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Members", "Ledger", "Audit"],
      }),
      voidTopUp: build.mutation<VoidTopUpApiResponse, VoidTopUpApiArg>({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/top-ups/${encodeURIComponent(String(queryArg.topUpId))}/void`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Members", "Ledger", "Audit"],
      }),
      createPayout: build.mutation<CreatePayoutApiResponse, CreatePayoutApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${encodeURIComponent(String(queryArg.memberId))}/payouts`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Members", "Ledger", "Audit"],
        },
      ),
      getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
        query: (queryArg) => ({
          url: `/public/stores/${encodeURIComponent(String(queryArg.storeSlug))}/menu`,
        }),
        providesTags: ["Menu"],
      }),
      getEditableMenu: build.query<
        GetEditableMenuApiResponse,
        GetEditableMenuApiArg
      >({
        query: () => ({ url: `/menu` }),
        providesTags: ["Menu"],
      }),
      createCategory: build.mutation<
        CreateCategoryApiResponse,
        CreateCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Menu"],
      }),
      renameCategory: build.mutation<
        RenameCategoryApiResponse,
        RenameCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Menu"],
      }),
      deleteCategory: build.mutation<
        DeleteCategoryApiResponse,
        DeleteCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Menu"],
      }),
      moveCategory: build.mutation<MoveCategoryApiResponse, MoveCategoryApiArg>(
        {
          query: (queryArg) => ({
            url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}/position`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["Menu"],
        },
      ),
      createItem: build.mutation<CreateItemApiResponse, CreateItemApiArg>({
        query: (queryArg) => ({
          url: `/items`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Menu"],
      }),
      setItemSoldOut: build.mutation<
        SetItemSoldOutApiResponse,
        SetItemSoldOutApiArg
      >({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.itemId))}/sold-out`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Menu"],
      }),
      updateItem: build.mutation<UpdateItemApiResponse, UpdateItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Menu"],
      }),
      deleteItem: build.mutation<DeleteItemApiResponse, DeleteItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Menu"],
      }),
      moveItem: build.mutation<MoveItemApiResponse, MoveItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.itemId))}/position`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Menu"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["Orders", "Members"],
      }),
      updateOrderStatus: build.mutation<
        UpdateOrderStatusApiResponse,
        UpdateOrderStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/status`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Members", "Ledger", "Marketing"],
      }),
      recordPayment: build.mutation<
        RecordPaymentApiResponse,
        RecordPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/payment`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Members", "Ledger", "Marketing"],
      }),
      payOrderByBalance: build.mutation<
        PayOrderByBalanceApiResponse,
        PayOrderByBalanceApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/balance-payment`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Members", "Ledger", "Audit", "Marketing"],
      }),
      refundOrder: build.mutation<RefundOrderApiResponse, RefundOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/refunds`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Members", "Ledger", "Marketing", "Audit"],
      }),
      writeOffOrder: build.mutation<
        WriteOffOrderApiResponse,
        WriteOffOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/write-off`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Orders", "Ledger", "Marketing", "Audit"],
      }),
      payTableBill: build.mutation<PayTableBillApiResponse, PayTableBillApiArg>(
        {
          query: (queryArg) => ({
            url: `/dining-tables/${encodeURIComponent(String(queryArg.diningTableId))}/payments`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["Orders", "Members", "Ledger", "Marketing"],
        },
      ),
      searchOrders: build.query<SearchOrdersApiResponse, SearchOrdersApiArg>({
        query: (queryArg) => ({
          url: `/order-search`,
          params: {
            offset: queryArg.offset,
            text: queryArg.text,
            memberId: queryArg.memberId,
          },
        }),
        providesTags: ["Orders"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}/${encodeURIComponent(String(queryArg.size))}`,
        }),
        providesTags: ["Menu"],
      }),
      setItemPhoto: build.mutation<SetItemPhotoApiResponse, SetItemPhotoApiArg>(
        {
          query: (queryArg) => ({
            url: `/items/${encodeURIComponent(String(queryArg.itemId))}/photo`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["Menu"],
        },
      ),
      deleteItemPhoto: build.mutation<
        DeleteItemPhotoApiResponse,
        DeleteItemPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.itemId))}/photo`,
          method: "DELETE",
        }),
        invalidatesTags: ["Menu"],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/report`,
          params: {
            periodType: queryArg.periodType,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["Ledger"],
      }),
      listReservations: build.query<
        ListReservationsApiResponse,
        ListReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/reservations`,
          params: {
            businessDate: queryArg.businessDate,
          },
        }),
        providesTags: ["Reservations"],
      }),
      createManualReservation: build.mutation<
        CreateManualReservationApiResponse,
        CreateManualReservationApiArg
      >({
        query: (queryArg) => ({
          url: `/reservations`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Reservations"],
      }),
      listPendingReservations: build.query<
        ListPendingReservationsApiResponse,
        ListPendingReservationsApiArg
      >({
        query: () => ({ url: `/pending-reservations` }),
        providesTags: ["Reservations"],
      }),
      listReservationDays: build.query<
        ListReservationDaysApiResponse,
        ListReservationDaysApiArg
      >({
        query: () => ({ url: `/reservation-days` }),
        providesTags: ["Reservations"],
      }),
      getManualReservationAvailability: build.query<
        GetManualReservationAvailabilityApiResponse,
        GetManualReservationAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/reservation-availability`,
          params: {
            businessDate: queryArg.businessDate,
          },
        }),
        providesTags: ["Reservations", "Store"],
      }),
      updateReservationStatus: build.mutation<
        UpdateReservationStatusApiResponse,
        UpdateReservationStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/reservations/${encodeURIComponent(String(queryArg.reservationId))}/status`,
          method: "PUT",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Reservations"],
      }),
      listRoles: build.query<ListRolesApiResponse, ListRolesApiArg>({
        query: () => ({ url: `/roles` }),
        providesTags: ["Staff"],
      }),
      createRole: build.mutation<CreateRoleApiResponse, CreateRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Staff", "Audit"],
      }),
      updateRole: build.mutation<UpdateRoleApiResponse, UpdateRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles/${encodeURIComponent(String(queryArg.roleId))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Staff", "Audit"],
      }),
      deleteRole: build.mutation<DeleteRoleApiResponse, DeleteRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles/${encodeURIComponent(String(queryArg.roleId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Staff", "Audit"],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: () => ({ url: `/staff` }),
        providesTags: ["Staff"],
      }),
      updateStaff: build.mutation<UpdateStaffApiResponse, UpdateStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.staffId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Staff", "Audit"],
      }),
      createStore: build.mutation<CreateStoreApiResponse, CreateStoreApiArg>({
        query: (queryArg) => ({
          url: `/store`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["Store"],
      }),
      updateStore: build.mutation<UpdateStoreApiResponse, UpdateStoreApiArg>({
        query: (queryArg) => ({
          url: `/store`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Store", "Audit"],
      }),
      setStorePause: build.mutation<
        SetStorePauseApiResponse,
        SetStorePauseApiArg
      >({
        query: (queryArg) => ({
          url: `/store/pause`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Store"],
      }),
      getCurrencyLock: build.query<
        GetCurrencyLockApiResponse,
        GetCurrencyLockApiArg
      >({
        query: () => ({ url: `/store/currency-lock` }),
        providesTags: ["Orders", "Ledger", "Members"],
      }),
      getDisplayLink: build.query<
        GetDisplayLinkApiResponse,
        GetDisplayLinkApiArg
      >({
        query: () => ({ url: `/store/display-link` }),
        providesTags: ["Store"],
      }),
      replaceDisplayToken: build.mutation<
        ReplaceDisplayTokenApiResponse,
        ReplaceDisplayTokenApiArg
      >({
        query: () => ({ url: `/store/display-token`, method: "POST" }),
        invalidatesTags: ["Store", "Audit"],
      }),
      getSetupProgress: build.query<
        GetSetupProgressApiResponse,
        GetSetupProgressApiArg
      >({
        query: () => ({ url: `/store/setup-progress` }),
        providesTags: ["Store", "Menu"],
      }),
      markQrShared: build.mutation<MarkQrSharedApiResponse, MarkQrSharedApiArg>(
        {
          query: () => ({ url: `/store/qr-shared`, method: "PUT" }),
          invalidatesTags: ["Store"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as staffApi };
export type ListAnnouncementsApiResponse = /** status 200 Success */ {
  entries: Announcement[];
  nextOffset: number | null;
};
export type ListAnnouncementsApiArg = {
  offset?: number;
};
export type CreateAnnouncementApiResponse =
  /** status 200 Success */ Announcement;
export type CreateAnnouncementApiArg = {
  "Idempotency-Key": string;
  body: {
    /** A store has at most one pinned announcement; pinning replaces it */
    pinned: boolean;
    text: string;
    /** Delivers the announcement to every member's inbox, and attempts a push */
    send: boolean;
  };
};
export type SendAnnouncementApiResponse =
  /** status 200 Success */ Announcement;
export type SendAnnouncementApiArg = {
  announcementId: string;
  "Idempotency-Key": string;
};
export type SetAnnouncementPinnedApiResponse =
  /** status 200 Success */ Announcement;
export type SetAnnouncementPinnedApiArg = {
  announcementId: string;
  body: {
    /** A store has at most one pinned announcement; pinning replaces it */
    pinned: boolean;
  };
};
export type UpdateAnnouncementTextApiResponse =
  /** status 200 Success */ Announcement;
export type UpdateAnnouncementTextApiArg = {
  announcementId: string;
  body: {
    text: string;
  };
};
export type DeleteAnnouncementApiResponse = unknown;
export type DeleteAnnouncementApiArg = {
  announcementId: string;
};
export type ListAuditEntriesApiResponse = /** status 200 Success */ {
  entries: AuditEntry[];
  nextOffset: number | null;
};
export type ListAuditEntriesApiArg = {
  offset?: number;
  topic?: AuditTopic;
};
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
export type ListAutomationsApiResponse = /** status 200 Success */ Automation[];
export type ListAutomationsApiArg = void;
export type SetAutomationApiResponse = /** status 200 Success */ Automation;
export type SetAutomationApiArg = {
  trigger: AutomationTrigger;
  body: {
    enabled: boolean;
    couponTemplateId: string;
  };
};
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
export type CreateManualOrderApiResponse =
  /** status 200 Success */ OrderDetail;
export type CreateManualOrderApiArg = {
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
export type ListCouponsOfMemberApiResponse = /** status 200 Success */ Coupon[];
export type ListCouponsOfMemberApiArg = {
  memberId: string;
};
export type ListCouponTemplatesApiResponse =
  /** status 200 Success */ CouponTemplate[];
export type ListCouponTemplatesApiArg = void;
export type CreateCouponTemplateApiResponse =
  /** status 200 Success */ CouponTemplate;
export type CreateCouponTemplateApiArg = {
  "Idempotency-Key": string;
  couponTemplateInput: CouponTemplateInput;
};
export type UpdateCouponTemplateApiResponse =
  /** status 200 Success */ CouponTemplate;
export type UpdateCouponTemplateApiArg = {
  couponTemplateId: string;
  couponTemplateInput: CouponTemplateInput;
};
export type ArchiveCouponTemplateApiResponse = unknown;
export type ArchiveCouponTemplateApiArg = {
  couponTemplateId: string;
};
export type GetSegmentCountsApiResponse =
  /** status 200 Success */ SegmentCounts;
export type GetSegmentCountsApiArg = void;
export type IssueCouponsApiResponse = /** status 200 Success */ CouponBatch;
export type IssueCouponsApiArg = {
  couponTemplateId: string;
  "Idempotency-Key": string;
  audience: Audience;
};
export type GetDaySummaryApiResponse = /** status 200 Success */ DaySummary;
export type GetDaySummaryApiArg = {
  /** Defaults to today, or to yesterday while that needs closing and today has no payments or cash expenses */
  businessDate?: string;
};
export type ListDayClosingsApiResponse = /** status 200 Success */ {
  entries: DayClosing[];
  nextOffset: number | null;
};
export type ListDayClosingsApiArg = {
  offset?: number;
};
export type CreateDayClosingApiResponse = /** status 200 Success */ DayClosing;
export type CreateDayClosingApiArg = {
  "Idempotency-Key": string;
  body: {
    businessDate: string;
    /** In the currency's minor unit */
    openingCash: number;
    /** In the currency's minor unit */
    countedCash: number;
    /** The amount that the client showed. The request is refused if the server's differs */
    expectedCash: number;
    note?: string;
  };
};
export type ListDiningTablesApiResponse =
  /** status 200 Success */ DiningTable[];
export type ListDiningTablesApiArg = void;
export type CreateDiningTableApiResponse =
  /** status 200 Success */ DiningTable;
export type CreateDiningTableApiArg = {
  "Idempotency-Key": string;
  body: {
    label: string;
  };
};
export type CreateDiningTableRangeApiResponse = unknown;
export type CreateDiningTableRangeApiArg = {
  "Idempotency-Key": string;
  body: {
    firstNumber: number;
    lastNumber: number;
  };
};
export type RenameDiningTableApiResponse =
  /** status 200 Success */ DiningTable;
export type RenameDiningTableApiArg = {
  diningTableId: string;
  body: {
    label: string;
  };
};
export type DeleteDiningTableApiResponse = unknown;
export type DeleteDiningTableApiArg = {
  diningTableId: string;
};
export type ReplaceDiningTableTokenApiResponse =
  /** status 200 Success */ DiningTable;
export type ReplaceDiningTableTokenApiArg = {
  diningTableId: string;
};
export type ExportMembersApiResponse = /** status 200 Success */ Blob;
export type ExportMembersApiArg = void;
export type ExportMenuApiResponse = /** status 200 Success */ Blob;
export type ExportMenuApiArg = void;
export type ExportOrdersApiResponse = /** status 200 Success */ Blob;
export type ExportOrdersApiArg = {
  periodType?: PeriodType;
  /** The first date of a custom period, or any date inside another. Defaults to today */
  startDate?: string;
  /** The last date of a custom period. Defaults to today */
  endDate?: string;
};
export type ExportLedgerApiResponse = /** status 200 Success */ Blob;
export type ExportLedgerApiArg = {
  periodType?: PeriodType;
  /** The first date of a custom period, or any date inside another. Defaults to today */
  startDate?: string;
  /** The last date of a custom period. Defaults to today */
  endDate?: string;
  kind?: LedgerKind;
  category?: LedgerCategory;
  paymentMethod?: PaymentMethod;
};
export type ExportReportApiResponse = /** status 200 Success */ Blob;
export type ExportReportApiArg = {
  periodType?: PeriodType;
  /** The first date of a custom period, or any date inside another. Defaults to today */
  startDate?: string;
  /** The last date of a custom period. Defaults to today */
  endDate?: string;
};
export type PreviewMemberImportApiResponse =
  /** status 200 Success */ MemberImportPreview;
export type PreviewMemberImportApiArg = {
  name?: number;
  lastName?: number;
  phone?: number;
  points?: number;
  balance?: number;
  birthday?: number;
  category?: number;
  price?: number;
  cost?: number;
  description?: number;
  allergens?: number;
  handle?: number;
  optionName1?: number;
  optionValue1?: number;
  optionName2?: number;
  optionValue2?: number;
  optionName3?: number;
  optionValue3?: number;
  optionGroups?: number;
  soldOut?: number;
  available?: number;
  archived?: number;
  /** Defaults to the best matching sheet */
  sheetIndex?: number;
  /** Resolves dates such as 01/02/1990 */
  dateOrder?: DateOrder;
  /** Resolves numbers such as 1.234 */
  decimalMark?: DecimalMark;
  body: {
    file: Blob;
  };
};
export type ImportMembersApiResponse = /** status 200 Success */ ImportResult;
export type ImportMembersApiArg = {
  name?: number;
  lastName?: number;
  phone?: number;
  points?: number;
  balance?: number;
  birthday?: number;
  category?: number;
  price?: number;
  cost?: number;
  description?: number;
  allergens?: number;
  handle?: number;
  optionName1?: number;
  optionValue1?: number;
  optionName2?: number;
  optionValue2?: number;
  optionName3?: number;
  optionValue3?: number;
  optionGroups?: number;
  soldOut?: number;
  available?: number;
  archived?: number;
  /** Defaults to the best matching sheet */
  sheetIndex?: number;
  /** Resolves dates such as 01/02/1990 */
  dateOrder?: DateOrder;
  /** Resolves numbers such as 1.234 */
  decimalMark?: DecimalMark;
  "Idempotency-Key": string;
  body: {
    file: Blob;
  };
};
export type PreviewMenuImportApiResponse =
  /** status 200 Success */ MenuImportPreview;
export type PreviewMenuImportApiArg = {
  name?: number;
  lastName?: number;
  phone?: number;
  points?: number;
  balance?: number;
  birthday?: number;
  category?: number;
  price?: number;
  cost?: number;
  description?: number;
  allergens?: number;
  handle?: number;
  optionName1?: number;
  optionValue1?: number;
  optionName2?: number;
  optionValue2?: number;
  optionName3?: number;
  optionValue3?: number;
  optionGroups?: number;
  soldOut?: number;
  available?: number;
  archived?: number;
  /** Defaults to the best matching sheet */
  sheetIndex?: number;
  /** Resolves dates such as 01/02/1990 */
  dateOrder?: DateOrder;
  /** Resolves numbers such as 1.234 */
  decimalMark?: DecimalMark;
  body: {
    file: Blob;
  };
};
export type ImportMenuApiResponse = /** status 200 Success */ ImportResult;
export type ImportMenuApiArg = {
  name?: number;
  lastName?: number;
  phone?: number;
  points?: number;
  balance?: number;
  birthday?: number;
  category?: number;
  price?: number;
  cost?: number;
  description?: number;
  allergens?: number;
  handle?: number;
  optionName1?: number;
  optionValue1?: number;
  optionName2?: number;
  optionValue2?: number;
  optionName3?: number;
  optionValue3?: number;
  optionGroups?: number;
  soldOut?: number;
  available?: number;
  archived?: number;
  /** Defaults to the best matching sheet */
  sheetIndex?: number;
  /** Resolves dates such as 01/02/1990 */
  dateOrder?: DateOrder;
  /** Resolves numbers such as 1.234 */
  decimalMark?: DecimalMark;
  "Idempotency-Key": string;
  body: {
    file: Blob;
  };
};
export type ListInvitesApiResponse = /** status 200 Success */ Invite[];
export type ListInvitesApiArg = void;
export type CreateInviteApiResponse = /** status 200 Success */ InviteCode;
export type CreateInviteApiArg = {
  body: {
    roleId: string;
  };
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  inviteId: string;
};
export type RedeemInviteApiResponse = unknown;
export type RedeemInviteApiArg = {
  "Idempotency-Key": string;
  body: {
    /** Letter case, spaces and hyphens are ignored */
    code: string;
    displayName: string;
  };
};
export type ListLedgerEntriesApiResponse = /** status 200 Success */ LedgerPage;
export type ListLedgerEntriesApiArg = {
  periodType?: PeriodType;
  /** The first date of a custom period, or any date inside another. Defaults to today */
  startDate?: string;
  /** The last date of a custom period. Defaults to today */
  endDate?: string;
  kind?: LedgerKind;
  category?: LedgerCategory;
  paymentMethod?: PaymentMethod;
  offset?: number;
};
export type CreateLedgerEntryApiResponse =
  /** status 200 Success */ LedgerEntry;
export type CreateLedgerEntryApiArg = {
  "Idempotency-Key": string;
  ledgerEntryInput: LedgerEntryInput;
};
export type UpdateLedgerEntryApiResponse =
  /** status 200 Success */ LedgerEntry;
export type UpdateLedgerEntryApiArg = {
  ledgerEntryId: string;
  body: {
    /** The absolute value; a negative entry stays negative */
    amount?: number;
    category?: ExpenseCategory;
    paymentMethod?: ExternalPaymentMethod;
    note?: string;
    businessDate?: string;
    /** Required for an automatic entry */
    reason?: string;
  };
};
export type DeleteLedgerEntryApiResponse = unknown;
export type DeleteLedgerEntryApiArg = {
  ledgerEntryId: string;
  /** Required for an automatic entry */
  reason?: string;
};
export type SearchMembersApiResponse = /** status 200 Success */ {
  entries: MemberSummary[];
  nextOffset: number | null;
};
export type SearchMembersApiArg = {
  offset?: number;
  /** Part of a phone number in any spelling, or words of a name */
  text?: string;
};
export type CreateMemberApiResponse = /** status 200 Success */ MemberDetail;
export type CreateMemberApiArg = {
  "Idempotency-Key": string;
  body: {
    name: string;
    phone: string;
    birthday?: string | null;
    /** Whether the member consents to notifications */
    notificationsEnabled: boolean;
  };
};
export type GetMemberTotalsApiResponse = /** status 200 Success */ MemberTotals;
export type GetMemberTotalsApiArg = void;
export type LookUpMemberApiResponse = /** status 200 Success */ MemberSummary;
export type LookUpMemberApiArg = {
  body:
    | {
        phone: string;
      }
    | {
        /** The short-lived code on the member's screen */
        memberCode: string;
      };
};
export type GetMemberApiResponse = /** status 200 Success */ MemberDetail;
export type GetMemberApiArg = {
  memberId: string;
};
export type UpdateMemberApiResponse = /** status 200 Success */ MemberDetail;
export type UpdateMemberApiArg = {
  memberId: string;
  body: {
    name?: string;
    phone?: string;
    birthday?: string | null;
    /** Whether the member consents to notifications */
    notificationsEnabled?: boolean;
  };
};
export type DeleteMemberApiResponse = unknown;
export type DeleteMemberApiArg = {
  memberId: string;
};
export type VerifyMemberDeviceApiResponse =
  /** status 200 Success */ MemberDetail;
export type VerifyMemberDeviceApiArg = {
  memberId: string;
  "Idempotency-Key": string;
  body: {
    /** The short-lived code on the member's screen */
    memberCode: string;
  };
};
export type ListPointTransactionsApiResponse = /** status 200 Success */ {
  entries: PointTransaction[];
  nextOffset: number | null;
};
export type ListPointTransactionsApiArg = {
  memberId: string;
  offset?: number;
};
export type ListBalanceTransactionsApiResponse = /** status 200 Success */ {
  entries: BalanceTransaction[];
  nextOffset: number | null;
};
export type ListBalanceTransactionsApiArg = {
  memberId: string;
  offset?: number;
};
export type AdjustMemberPointsApiResponse =
  /** status 200 Success */ MemberDetail;
export type AdjustMemberPointsApiArg = {
  memberId: string;
  "Idempotency-Key": string;
  body: {
    /** Signed change */
    amount: number;
    reason: string;
  };
};
export type AdjustMemberBalanceApiResponse =
  /** status 200 Success */ MemberDetail;
export type AdjustMemberBalanceApiArg = {
  memberId: string;
  "Idempotency-Key": string;
  body: {
    /** Signed change */
    amount: number;
    reason: string;
  };
};
export type CreateTopUpApiResponse = /** status 200 Success */ MemberDetail;
export type CreateTopUpApiArg = {
  memberId: string;
  "Idempotency-Key": string;
  body: {
    /** In the currency's minor unit */
    amount: number;
    /** In the currency's minor unit */
    bonus?: number;
    paymentMethod: ExternalPaymentMethod;
    /** Verifies the device that shows it. Without it, a member's first top-up signs every device out */
    memberCode?: string;
  };
};
export type VoidTopUpApiResponse = /** status 200 Success */ MemberDetail;
export type VoidTopUpApiArg = {
  memberId: string;
  topUpId: string;
  "Idempotency-Key": string;
  body: {
    paymentMethod: ExternalPaymentMethod;
    reason: string;
  };
};
export type CreatePayoutApiResponse = /** status 200 Success */ MemberDetail;
export type CreatePayoutApiArg = {
  memberId: string;
  "Idempotency-Key": string;
  body: {
    paymentMethod: ExternalPaymentMethod;
    reason: string;
    /** In the currency's minor unit */
    amount: number;
  };
};
export type GetMenuApiResponse = /** status 200 Success */ Menu;
export type GetMenuApiArg = {
  storeSlug: string;
};
export type GetEditableMenuApiResponse = /** status 200 Success */ EditableMenu;
export type GetEditableMenuApiArg = void;
export type CreateCategoryApiResponse = /** status 200 Success */ Category;
export type CreateCategoryApiArg = {
  "Idempotency-Key": string;
  body: {
    name: string;
  };
};
export type RenameCategoryApiResponse = /** status 200 Success */ Category;
export type RenameCategoryApiArg = {
  categoryId: string;
  body: {
    name: string;
  };
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  categoryId: string;
};
export type MoveCategoryApiResponse = unknown;
export type MoveCategoryApiArg = {
  categoryId: string;
  body: {
    /** Zero-based. An index past the end means last */
    index: number;
  };
};
export type CreateItemApiResponse = /** status 200 Success */ EditableItem;
export type CreateItemApiArg = {
  "Idempotency-Key": string;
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
export type UpdateItemApiResponse = /** status 200 Success */ EditableItem;
export type UpdateItemApiArg = {
  itemId: string;
  body: {
    categoryId?: string;
    name?: string;
    /** In the currency's minor unit */
    price?: number;
    cost?: number | null;
    description?: string;
    allergens?: string;
    optionGroups?: OptionGroup[];
    soldOut?: boolean;
  };
};
export type DeleteItemApiResponse = unknown;
export type DeleteItemApiArg = {
  itemId: string;
};
export type MoveItemApiResponse = unknown;
export type MoveItemApiArg = {
  itemId: string;
  body: {
    /** Zero-based. An index past the end means last */
    index: number;
  };
};
export type GetOrderApiResponse = /** status 200 Success */ OrderDetail;
export type GetOrderApiArg = {
  orderId: string;
};
export type UpdateOrderStatusApiResponse =
  /** status 200 Success */ OrderDetail;
export type UpdateOrderStatusApiArg = {
  orderId: string;
  "Idempotency-Key": string;
  body: {
    status:
      | "accepted"
      | "ready"
      | "out_for_delivery"
      | "completed"
      | "cancelled"
      | "rejected";
    expectedStatus: OrderStatus;
    reason?: string;
    /** When a queued action happened; clamped between the order's creation and the server's time */
    occurredAt?: string;
  };
};
export type RecordPaymentApiResponse = /** status 200 Success */ OrderDetail;
export type RecordPaymentApiArg = {
  orderId: string;
  "Idempotency-Key": string;
  body: {
    paymentMethod: ExternalPaymentMethod;
    /** When a queued action happened; clamped between the order's creation and the server's time */
    occurredAt?: string;
  };
};
export type PayOrderByBalanceApiResponse =
  /** status 200 Success */ OrderDetail;
export type PayOrderByBalanceApiArg = {
  orderId: string;
  "Idempotency-Key": string;
  body: {
    /** The code on the member's verified device */
    memberCode?: string;
    /** Replaces memberCode; requires members.view and is audited */
    isIdentityConfirmed?: boolean;
  };
};
export type RefundOrderApiResponse = /** status 200 Success */ OrderDetail;
export type RefundOrderApiArg = {
  orderId: string;
  "Idempotency-Key": string;
  body: {
    /** In the currency's minor unit */
    amount: number;
    reason: string;
  };
};
export type WriteOffOrderApiResponse = /** status 200 Success */ OrderDetail;
export type WriteOffOrderApiArg = {
  orderId: string;
  "Idempotency-Key": string;
  body: {
    expectedStatus: OrderStatus;
    reason: string;
  };
};
export type PayTableBillApiResponse = unknown;
export type PayTableBillApiArg = {
  diningTableId: string;
  "Idempotency-Key": string;
  body: {
    paymentMethod: ExternalPaymentMethod;
    /** When a queued action happened; clamped between the order's creation and the server's time */
    occurredAt?: string;
    orderIds: string[];
  };
};
export type SearchOrdersApiResponse = /** status 200 Success */ {
  entries: Order[];
  nextOffset: number | null;
};
export type SearchOrdersApiArg = {
  offset?: number;
  /** An order number, or part of a member's name */
  text?: string;
  memberId?: string;
};
export type GetPhotoApiResponse = /** status 200 Success */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
  size: "thumbnail" | "large";
};
export type SetItemPhotoApiResponse = /** status 200 Success */ EditableItem;
export type SetItemPhotoApiArg = {
  itemId: string;
  body: {
    file: Blob;
  };
};
export type DeleteItemPhotoApiResponse = unknown;
export type DeleteItemPhotoApiArg = {
  itemId: string;
};
export type GetReportApiResponse = /** status 200 Success */ Report;
export type GetReportApiArg = {
  periodType?: PeriodType;
  /** The first date of a custom period, or any date inside another. Defaults to today */
  startDate?: string;
  /** The last date of a custom period. Defaults to today */
  endDate?: string;
};
export type ListReservationsApiResponse =
  /** status 200 Success */ Reservation[];
export type ListReservationsApiArg = {
  businessDate: string;
};
export type CreateManualReservationApiResponse =
  /** status 200 Success */ Reservation;
export type CreateManualReservationApiArg = {
  "Idempotency-Key": string;
  body: {
    startsAt: string;
    partySize: number;
    note?: string;
    contact:
      | {
          memberId: string;
        }
      | {
          name: string;
          phone?: string;
        };
  };
};
export type ListPendingReservationsApiResponse =
  /** status 200 Success */ Reservation[];
export type ListPendingReservationsApiArg = void;
export type ListReservationDaysApiResponse =
  /** status 200 Success */ ReservationDay[];
export type ListReservationDaysApiArg = void;
export type GetManualReservationAvailabilityApiResponse =
  /** status 200 Success */ ReservationAvailability;
export type GetManualReservationAvailabilityApiArg = {
  /** Defaults to the first date that has slots */
  businessDate?: string;
};
export type UpdateReservationStatusApiResponse =
  /** status 200 Success */ Reservation;
export type UpdateReservationStatusApiArg = {
  reservationId: string;
  "Idempotency-Key": string;
  body: {
    status: ReservationStatus;
    expectedStatus: ReservationStatus;
  };
};
export type ListRolesApiResponse = /** status 200 Success */ Role[];
export type ListRolesApiArg = void;
export type CreateRoleApiResponse = /** status 200 Success */ Role;
export type CreateRoleApiArg = {
  "Idempotency-Key": string;
  body: {
    name: string;
    permissions: Permission[];
  };
};
export type UpdateRoleApiResponse = /** status 200 Success */ Role;
export type UpdateRoleApiArg = {
  roleId: string;
  body: {
    name: string;
    permissions: Permission[];
  };
};
export type DeleteRoleApiResponse = unknown;
export type DeleteRoleApiArg = {
  roleId: string;
};
export type ListStaffApiResponse = /** status 200 Success */ Staff[];
export type ListStaffApiArg = void;
export type UpdateStaffApiResponse = /** status 200 Success */ Staff;
export type UpdateStaffApiArg = {
  staffId: string;
  body: {
    displayName?: string;
    roleId?: string;
    active?: boolean;
  };
};
export type CreateStoreApiResponse = /** status 200 Success */ Store;
export type CreateStoreApiArg = {
  "Idempotency-Key": string;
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
export type UpdateStoreApiResponse = /** status 200 Success */ Store;
export type UpdateStoreApiArg = {
  body: {
    name?: string;
    address?: string;
    phone?: string;
    timeZone?: string;
    countryCode?: string;
    currencyCode?: string;
    openingHours?: OpeningInterval[];
    businessDayStartTime?: string;
    coordinates?: Coordinates | null;
    radiusKm?: number;
    closedDates?: string[];
    modes?: OrderMode[];
    /** In the currency's minor unit */
    deliveryFee?: number;
    /** In the currency's minor unit */
    minOrderSubtotal?: number;
    preparationMinutes?: number;
    /** Null puts no limit on reservations */
    seatCapacity?: number | null;
    autoAccept?: boolean;
    voiceEnabled?: boolean;
    voiceRepeatCount?: number;
  };
};
export type SetStorePauseApiResponse = /** status 200 Success */ Store;
export type SetStorePauseApiArg = {
  body: {
    /** Null resumes ordering */
    duration: PauseDuration | null;
  };
};
export type GetCurrencyLockApiResponse = /** status 200 Success */ CurrencyLock;
export type GetCurrencyLockApiArg = void;
export type GetDisplayLinkApiResponse = /** status 200 Success */ DisplayLink;
export type GetDisplayLinkApiArg = void;
export type ReplaceDisplayTokenApiResponse =
  /** status 200 Success */ DisplayLink;
export type ReplaceDisplayTokenApiArg = void;
export type GetSetupProgressApiResponse =
  /** status 200 Success */ SetupProgress;
export type GetSetupProgressApiArg = void;
export type MarkQrSharedApiResponse = unknown;
export type MarkQrSharedApiArg = void;
export type Announcement = {
  id: string;
  text: string;
  pinned: boolean;
  createdAt: string;
  sentAt: string | null;
  /** Members whose inbox received the notification */
  recipientCount: number;
  /** Pushes that a sender has accepted so far */
  pushCount: number;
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
export type AuditValues = {
  [key: string]: string | number | boolean | string[] | null;
};
export type AuditEntry = {
  id: string;
  action:
    | "dayClosing.created"
    | "diningTable.tokenReplaced"
    | "invite.created"
    | "invite.revoked"
    | "ledgerEntry.created"
    | "ledgerEntry.deleted"
    | "ledgerEntry.updated"
    | "member.balanceAdjusted"
    | "member.balancePaidOut"
    | "member.created"
    | "member.deleted"
    | "member.deviceVerified"
    | "member.pointsAdjusted"
    | "member.topUpVoided"
    | "member.toppedUp"
    | "member.updated"
    | "order.identityConfirmed"
    | "order.refunded"
    | "order.writtenOff"
    | "role.created"
    | "role.deleted"
    | "role.updated"
    | "staff.joined"
    | "staff.updated"
    | "store.displayTokenReplaced"
    | "store.membersImported"
    | "store.menuImported"
    | "store.updated";
  staffName: string;
  /** The target's current name, or an order's number */
  targetName: string | null;
  oldValues: AuditValues | null;
  newValues: AuditValues | null;
  reason: string | null;
  createdAt: string;
};
export type AuditTopic = "money" | "members" | "staff" | "settings";
export type Permission =
  | "orders.manage"
  | "menu.edit"
  | "members.view"
  | "members.adjust"
  | "marketing.send"
  | "accounts.edit"
  | "reports.view"
  | "staff.manage";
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
export type AutomationTrigger = "joined" | "birthday" | "inactive";
export type Automation = {
  trigger: AutomationTrigger;
  enabled: boolean;
  couponTemplateId: string | null;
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
  /** Null without a member; empty for a deleted member */
  memberName: string | null;
};
export type OrderBoard = {
  businessDate: string;
  orders: Order[];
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
export type MemberSegment =
  "all" | "new" | "frequent" | "inactive" | "selected";
export type CouponTemplate = {
  id: string;
  title: string;
  type: CouponType;
  /** A percentage, or an amount in the currency's minor unit */
  value: number;
  /** In the currency's minor unit */
  minSpend: number;
  /** Local days after the day of issue */
  validDays: number;
  /** When set, members can buy the coupon with points */
  pointsCost: number | null;
  issuedCount: number;
  usedCount: number;
  /** Total of the settled orders that used the coupon, net of refunds */
  salesTotal: number;
  /** The segment to which staff last issued the coupon */
  lastSegment: MemberSegment | null;
  /** The enabled automations that issue the coupon */
  automationTriggers: AutomationTrigger[];
};
export type CouponTemplateInput = {
  title: string;
  type: CouponType;
  /** A percentage, or an amount in the currency's minor unit */
  value: number;
  /** In the currency's minor unit */
  minSpend: number;
  /** Local days after the day of issue */
  validDays: number;
  /** When set, members can buy the coupon with points */
  pointsCost: number | null;
};
export type SegmentCounts = {
  all: number;
  new: number;
  frequent: number;
  inactive: number;
};
export type CouponBatch = {
  id: string;
  segment: MemberSegment;
  /** Members whose inbox received the notification */
  recipientCount: number;
  /** Pushes that a sender has accepted so far */
  pushCount: number;
};
export type Audience =
  | {
      segment: "all" | "new" | "frequent" | "inactive";
    }
  | {
      segment: "selected";
      memberIds: string[];
    };
export type DayTotals = {
  /** Expected cash is the opening cash plus `net` */
  cash: {
    payments: number;
    topUps: number;
    /** Order refunds, voided top-ups and payouts, as a positive amount */
    refunds: number;
    net: number;
    expenses: number;
  };
  paymentTotalsByMethod: {
    paymentMethod: PaymentMethod;
    payments: number;
    topUps: number;
    /** Order refunds, voided top-ups and payouts, as a positive amount */
    refunds: number;
    net: number;
  }[];
  paymentTotalsByStaff: {
    staffId: string;
    staffName: string;
    payments: number;
    topUps: number;
    /** Order refunds, voided top-ups and payouts, as a positive amount */
    refunds: number;
    net: number;
    cashNet: number;
  }[];
  openOrderCount: number;
  unpaidOrderCount: number;
  unpaidTotal: number;
};
export type DayClosing = {
  id: string;
  businessDate: string;
  openingCash: number;
  expectedCash: number;
  countedCash: number;
  /** countedCash − expectedCash */
  difference: number;
  totals: DayTotals;
  note: string;
  staffName: string;
  closedAt: string;
};
export type DaySummary = {
  businessDate: string;
  today: string;
  yesterday: string;
  yesterdayNeedsClosing: boolean;
  /** Current totals, which can differ from those saved in `closing` */
  totals: DayTotals;
  closing: DayClosing | null;
  previousClosing: DayClosing | null;
};
export type DiningTable = {
  id: string;
  label: string;
  /** The text of the table's QR code */
  url: string;
};
export type PeriodType = "day" | "week" | "month" | "custom";
export type LedgerKind = "income" | "expense";
export type LedgerCategory =
  | "sales"
  | "ingredients"
  | "wages"
  | "rent"
  | "utilities"
  | "supplies"
  | "marketing"
  | "other";
export type ImportField =
  | "name"
  | "lastName"
  | "phone"
  | "points"
  | "balance"
  | "birthday"
  | "category"
  | "price"
  | "cost"
  | "description"
  | "allergens"
  | "handle"
  | "optionName1"
  | "optionValue1"
  | "optionName2"
  | "optionValue2"
  | "optionName3"
  | "optionValue3"
  | "optionGroups"
  | "soldOut"
  | "available"
  | "archived";
export type ColumnMapping = {
  name?: number;
  lastName?: number;
  phone?: number;
  points?: number;
  balance?: number;
  birthday?: number;
  category?: number;
  price?: number;
  cost?: number;
  description?: number;
  allergens?: number;
  handle?: number;
  optionName1?: number;
  optionValue1?: number;
  optionName2?: number;
  optionValue2?: number;
  optionName3?: number;
  optionValue3?: number;
  optionGroups?: number;
  soldOut?: number;
  available?: number;
  archived?: number;
};
export type ImportLayout = {
  sheetNames: string[];
  sheetIndex: number;
  /** Non-empty rows below the header */
  rowCount: number;
  columns: {
    header: string;
    sampleValues: string[];
  }[];
  fields: {
    field: ImportField;
    isRequired: boolean;
  }[];
  mapping: ColumnMapping;
};
export type ImportIssueReason =
  | "extra_cells"
  | "value_missing"
  | "text_damaged"
  | "text_too_long"
  | "phone_scientific"
  | "phone_invalid"
  | "number_ambiguous"
  | "number_invalid"
  | "number_out_of_range"
  | "too_many_decimals"
  | "currency_mismatch"
  | "price_variable"
  | "date_ambiguous"
  | "date_invalid"
  | "boolean_invalid"
  | "options_invalid"
  | "variant_invalid"
  | "duplicate"
  | "archived"
  | "history_exists"
  | "former_member"
  | "description_truncated"
  | "member_exists"
  | "item_exists";
export type ImportIssueGroup = {
  reason: ImportIssueReason;
  field: ImportField | null;
  rowCount: number;
  /** The first 1000 rows */
  rows: {
    rowNumber: number;
    value: string;
  }[];
};
export type MemberImportPreview = {
  addedCount: number;
  /** Existing members who receive an opening balance or opening points */
  updatedCount: number;
  /** The total of opening balances */
  balance: number;
  /** The total of opening points */
  points: number;
  layout: ImportLayout;
  skippedRowCount: number;
  issueGroups: ImportIssueGroup[];
  sampleMembers: {
    rowNumber: number;
    name: string;
    phone: string;
    points: number;
    balance: number;
    birthday: string | null;
  }[];
};
export type DateOrder = "day_first" | "month_first";
export type DecimalMark = "." | ",";
export type ImportResult = {
  addedCount: number;
  /** Existing members who receive an opening balance or opening points */
  updatedCount: number;
  /** The total of opening balances */
  balance: number;
  /** The total of opening points */
  points: number;
};
export type MenuImportPreview = {
  addedCount: number;
  /** Existing members who receive an opening balance or opening points */
  updatedCount: number;
  /** The total of opening balances */
  balance: number;
  /** The total of opening points */
  points: number;
  layout: ImportLayout;
  skippedRowCount: number;
  issueGroups: ImportIssueGroup[];
  addedCategoryCount: number;
  sampleItems: {
    name: string;
    categoryName: string;
    price: number;
    choiceNames: string[];
  }[];
};
export type Role = {
  id: string;
  name: string;
  isOwner: boolean;
  permissions: Permission[];
  /** Whether the caller may assign this role and change those who hold it */
  isManageable: boolean;
};
export type Invite = {
  id: string;
  role: Role;
  createdByName: string;
  expiresAt: string;
};
export type InviteCode = {
  id: string;
  /** Returned only here */
  code: string;
  expiresAt: string;
};
export type DateRange = {
  startDate: string;
  endDate: string;
};
export type Period = {
  periodType: PeriodType;
  startDate: string;
  endDate: string;
  includesToday: boolean;
  previous: DateRange;
  next: DateRange | null;
};
export type LedgerEntry = {
  id: string;
  kind: LedgerKind;
  /** Every source but `manual` is automatic */
  source: "order" | "refund" | "top_up_bonus" | "manual";
  category: LedgerCategory;
  /** Negative for a refund (income) and for a voided bonus (expense) */
  amount: number;
  paymentMethod: PaymentMethod | null;
  orderId: string | null;
  orderNumber: number | null;
  note: string;
  staffName: string;
  businessDate: string;
  occurredAt: string;
};
export type LedgerPage = {
  period: Period;
  /** Of every page that matches the filters */
  totals: {
    income: number;
    expenses: number;
    net: number;
  };
  entries: LedgerEntry[];
  nextOffset: number | null;
};
export type ExpenseCategory =
  | "ingredients"
  | "wages"
  | "rent"
  | "utilities"
  | "supplies"
  | "marketing"
  | "other";
export type ExternalPaymentMethod = "cash" | "card" | "transfer";
export type LedgerEntryInput = {
  /** In the currency's minor unit */
  amount: number;
  category: ExpenseCategory;
  paymentMethod: ExternalPaymentMethod;
  note?: string;
  /** Defaults to the businessDate of occurredAt */
  businessDate?: string;
  occurredAt?: string;
};
export type MemberDetail = {
  id: string;
  name: string;
  /** E.164, or masked to the last 4 digits without members.view */
  phone: string;
  points: number;
  balance: number;
  lastVisitAt: string | null;
  birthday: string | null;
  notificationsEnabled: boolean;
  source: "self" | "staff" | "import";
  registeredAt: string;
  /** The part of balance that cannot be paid out */
  bonusBalance: number;
  hasToppedUp: boolean;
  hasMemberPin: boolean;
  verifiedDeviceCount: number;
};
export type MemberTotals = {
  memberCount: number;
  /** Registered since Monday; imported members are not counted */
  newMemberCount: number;
  balanceTotal: number;
};
export type PointTransaction = {
  id: string;
  /** Signed change */
  amount: number;
  reason: string;
  orderId: string | null;
  staffName: string | null;
  createdAt: string;
  kind: "order" | "refund" | "reward" | "adjustment" | "opening";
};
export type BalanceTransaction = {
  id: string;
  /** Signed change */
  amount: number;
  reason: string;
  orderId: string | null;
  staffName: string | null;
  createdAt: string;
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
  paymentMethod: ExternalPaymentMethod | null;
  /** The bonus that came with a top-up; 0 for other kinds */
  bonus: number;
  isVoided: boolean;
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
export type ReportTotals = {
  /** The ledger's income: sales − refunds */
  revenue: number;
  /** revenue − itemCosts − expenses */
  profit: number;
  /** Orders that became both paid and completed */
  orderCount: number;
  newMemberCount: number;
};
export type ProfitBreakdown = {
  sales: number;
  refunds: number;
  /** Line costs of settled and written-off orders */
  itemCosts: number;
  expenses: number;
  expensesByCategory: {
    category: LedgerCategory;
    amount: number;
  }[];
  /** Items with lines that have no unitCost and count at 0 */
  missingCostItemNames: string[];
  /** Null unless the period has both item costs and Ingredients expenses */
  profitWithoutIngredientExpenses: number | null;
};
export type Report = {
  period: Period;
  totals: ReportTotals;
  /** The previous period, cut to the same number of days while `period` is in progress */
  comparison: {
    startDate: string;
    endDate: string;
    totals: ReportTotals;
  };
  profitBreakdown: ProfitBreakdown;
  revenueSeries: {
    unit: "day" | "week" | "month";
    points: {
      startDate: string;
      endDate: string;
      revenue: number;
    }[];
  };
  revenueByPaymentMethod: {
    paymentMethod: PaymentMethod;
    revenue: number;
  }[];
  averageOrderTotal: number;
  writeOffs: {
    orderCount: number;
    total: number;
  };
  ordersByMode: {
    mode: OrderMode;
    orderCount: number;
    sales: number;
  }[];
  /** 24 local hours from businessDayStartTime, by scheduled time or else time of submit */
  ordersByHour: {
    hour: number;
    orderCount: number;
  }[];
  topItems: {
    itemId: string;
    name: string;
    quantity: number;
    sales: number;
  }[];
  couponRedemptions: {
    title: string;
    redemptionCount: number;
    discount: number;
    sales: number;
  }[];
  staffPerformance: {
    staffId: string;
    staffName: string;
    handledOrderCount: number;
    sales: number;
  }[];
  /** Member balances held at the start and end of the period, and the signed changes between them */
  balances: {
    opening: number;
    topUps: number;
    bonuses: number;
    payments: number;
    payouts: number;
    adjustments: number;
    closing: number;
  };
};
export type ReservationStatus =
  "pending" | "confirmed" | "declined" | "seated" | "no_show" | "cancelled";
export type Reservation = {
  id: string;
  startsAt: string;
  partySize: number;
  note: string;
  status: ReservationStatus;
  businessDate: string;
  memberId: string | null;
  /** The member's or guest's name; null once the member is deleted */
  name: string | null;
  /** E.164, or masked to the last 4 digits without members.view */
  phone: string | null;
  /** The statuses that staff can set now */
  nextStatuses: ReservationStatus[];
};
export type ReservationDay = {
  businessDate: string;
  /** Pending, confirmed and seated */
  reservationCount: number;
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
export type Staff = {
  id: string;
  displayName: string;
  email: string;
  active: boolean;
  role: Role;
};
export type PauseDuration =
  "15_minutes" | "30_minutes" | "60_minutes" | "rest_of_day";
export type CurrencyLock = {
  isLocked: boolean;
};
export type DisplayLink = {
  url: string;
};
export type SetupProgress = {
  hasItems: boolean;
  hasSharedQr: boolean;
};
export const {
  useListAnnouncementsQuery,
  useLazyListAnnouncementsQuery,
  useCreateAnnouncementMutation,
  useSendAnnouncementMutation,
  useSetAnnouncementPinnedMutation,
  useUpdateAnnouncementTextMutation,
  useDeleteAnnouncementMutation,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useSendSignInCodeMutation,
  useSignInMutation,
  useGetSessionQuery,
  useLazyGetSessionQuery,
  useSignOutMutation,
  useListAutomationsQuery,
  useLazyListAutomationsQuery,
  useSetAutomationMutation,
  useQuoteManualOrderQuery,
  useLazyQuoteManualOrderQuery,
  useCreateManualOrderMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useListCouponsOfMemberQuery,
  useLazyListCouponsOfMemberQuery,
  useListCouponTemplatesQuery,
  useLazyListCouponTemplatesQuery,
  useCreateCouponTemplateMutation,
  useUpdateCouponTemplateMutation,
  useArchiveCouponTemplateMutation,
  useGetSegmentCountsQuery,
  useLazyGetSegmentCountsQuery,
  useIssueCouponsMutation,
  useGetDaySummaryQuery,
  useLazyGetDaySummaryQuery,
  useListDayClosingsQuery,
  useLazyListDayClosingsQuery,
  useCreateDayClosingMutation,
  useListDiningTablesQuery,
  useLazyListDiningTablesQuery,
  useCreateDiningTableMutation,
  useCreateDiningTableRangeMutation,
  useRenameDiningTableMutation,
  useDeleteDiningTableMutation,
  useReplaceDiningTableTokenMutation,
  useExportMembersQuery,
  useLazyExportMembersQuery,
  useExportMenuQuery,
  useLazyExportMenuQuery,
  useExportOrdersQuery,
  useLazyExportOrdersQuery,
  useExportLedgerQuery,
  useLazyExportLedgerQuery,
  useExportReportQuery,
  useLazyExportReportQuery,
  usePreviewMemberImportMutation,
  useImportMembersMutation,
  usePreviewMenuImportMutation,
  useImportMenuMutation,
  useListInvitesQuery,
  useLazyListInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useRedeemInviteMutation,
  useListLedgerEntriesQuery,
  useLazyListLedgerEntriesQuery,
  useCreateLedgerEntryMutation,
  useUpdateLedgerEntryMutation,
  useDeleteLedgerEntryMutation,
  useSearchMembersQuery,
  useLazySearchMembersQuery,
  useCreateMemberMutation,
  useGetMemberTotalsQuery,
  useLazyGetMemberTotalsQuery,
  useLookUpMemberMutation,
  useGetMemberQuery,
  useLazyGetMemberQuery,
  useUpdateMemberMutation,
  useDeleteMemberMutation,
  useVerifyMemberDeviceMutation,
  useListPointTransactionsQuery,
  useLazyListPointTransactionsQuery,
  useListBalanceTransactionsQuery,
  useLazyListBalanceTransactionsQuery,
  useAdjustMemberPointsMutation,
  useAdjustMemberBalanceMutation,
  useCreateTopUpMutation,
  useVoidTopUpMutation,
  useCreatePayoutMutation,
  useGetMenuQuery,
  useLazyGetMenuQuery,
  useGetEditableMenuQuery,
  useLazyGetEditableMenuQuery,
  useCreateCategoryMutation,
  useRenameCategoryMutation,
  useDeleteCategoryMutation,
  useMoveCategoryMutation,
  useCreateItemMutation,
  useSetItemSoldOutMutation,
  useUpdateItemMutation,
  useDeleteItemMutation,
  useMoveItemMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useUpdateOrderStatusMutation,
  useRecordPaymentMutation,
  usePayOrderByBalanceMutation,
  useRefundOrderMutation,
  useWriteOffOrderMutation,
  usePayTableBillMutation,
  useSearchOrdersQuery,
  useLazySearchOrdersQuery,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useSetItemPhotoMutation,
  useDeleteItemPhotoMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useListReservationsQuery,
  useLazyListReservationsQuery,
  useCreateManualReservationMutation,
  useListPendingReservationsQuery,
  useLazyListPendingReservationsQuery,
  useListReservationDaysQuery,
  useLazyListReservationDaysQuery,
  useGetManualReservationAvailabilityQuery,
  useLazyGetManualReservationAvailabilityQuery,
  useUpdateReservationStatusMutation,
  useListRolesQuery,
  useLazyListRolesQuery,
  useCreateRoleMutation,
  useUpdateRoleMutation,
  useDeleteRoleMutation,
  useListStaffQuery,
  useLazyListStaffQuery,
  useUpdateStaffMutation,
  useCreateStoreMutation,
  useUpdateStoreMutation,
  useSetStorePauseMutation,
  useGetCurrencyLockQuery,
  useLazyGetCurrencyLockQuery,
  useGetDisplayLinkQuery,
  useLazyGetDisplayLinkQuery,
  useReplaceDisplayTokenMutation,
  useGetSetupProgressQuery,
  useLazyGetSetupProgressQuery,
  useMarkQrSharedMutation,
} = injectedRtkApi;
