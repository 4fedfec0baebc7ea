export const DEFAULT_LANGUAGE = 'en';
export const DEFAULT_SENTENCE = 'Number {number}, your order is ready';

/** By ISO 639 language code. The voice follows the device's language, even where the app has no translation for it. */
export const CALL_SENTENCES: Record<string, string> = {
  ar: 'رقم {number}، طلبك جاهز',
  de: 'Nummer {number}, Ihre Bestellung ist fertig',
  en: DEFAULT_SENTENCE,
  es: 'Número {number}, su pedido está listo',
  fr: 'Numéro {number}, votre commande est prête',
  hi: 'नंबर {number}, आपका ऑर्डर तैयार है',
  id: 'Nomor {number}, pesanan Anda sudah siap',
  it: 'Numero {number}, il suo ordine è pronto',
  ja: '{number}番のお客様、ご注文の品ができあがりました',
  ko: '{number}번 고객님, 주문하신 음식이 나왔습니다',
  nl: 'Nummer {number}, uw bestelling is klaar',
  pl: 'Numer {number}, zamówienie jest gotowe',
  pt: 'Número {number}, o seu pedido está pronto',
  ru: 'Номер {number}, ваш заказ готов',
  th: 'หมายเลข {number} อาหารของคุณพร้อมแล้ว',
  tr: '{number} numara, siparişiniz hazır',
  vi: 'Số {number}, món của quý khách đã sẵn sàng',
  zh: '{number}号顾客，您的餐已备好',
};
