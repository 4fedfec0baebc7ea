import { z } from 'zod';

export const ordersErrors = {
  ORDER_STATUS_CONFLICT: {
    status: 409,
    detailsSchema: z.object({ order: z.unknown().meta({ override: { $ref: '#/components/schemas/OrderDetail' } }) }),
  },
  ORDER_ALREADY_PAID: { status: 409 },
  ORDER_NOT_PAYABLE: { status: 409 },
  ORDER_NOT_REFUNDABLE: { status: 409 },
  ORDER_MEMBER_MISSING: { status: 409 },
  REFUND_TOO_LARGE: { status: 409, detailsSchema: z.object({ refundableAmount: z.int() }) },
  PAYER_NOT_VERIFIED: { status: 422 },
  PAYER_CODE_INVALID: { status: 422 },
  TOTAL_CHANGED: { status: 409, detailsSchema: z.object({ total: z.int() }) },
  LINES_UNAVAILABLE: { status: 409, detailsSchema: z.object({ lineIndexes: z.array(z.int()) }) },
  COUPON_UNAVAILABLE: { status: 409 },
  COUPON_EXPIRED: { status: 422 },
  COUPON_MIN_SPEND: { status: 422, detailsSchema: z.object({ minSpend: z.int() }) },
  OPTION_SELECTION_INVALID: { status: 422, detailsSchema: z.object({ lineIndex: z.int(), groupName: z.string() }) },
  ORDER_TRANSITION_INVALID: { status: 422 },
  ORDER_TIME_UNAVAILABLE: { status: 422, detailsSchema: z.object({ nextSlot: z.iso.datetime().nullable() }) },
  MODE_UNAVAILABLE: { status: 422 },
  DINING_TABLE_TOKEN_INVALID: { status: 422 },
  OUTSIDE_DELIVERY_AREA: { status: 422 },
  BELOW_MIN_ORDER_SUBTOTAL: { status: 422, detailsSchema: z.object({ minOrderSubtotal: z.int() }) },
};
