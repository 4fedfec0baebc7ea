import type { Email } from '../../adapters/emailSender.js';
import type { Language } from '../../domain/languages.js';

type EmailTemplate = (code: string, validMinutes: number) => Omit<Email, 'to'>;

export const signInEmailTemplates: Record<Language, EmailTemplate> = {
  en: (code, validMinutes) => ({
    subject: `${code} is your Dishbell sign-in code`,
    text: `Enter this code in Dishbell to sign in:\n\n${code}\n\nIt works for ${validMinutes} minutes. If you didn't ask for it, you can ignore this email.`,
  }),
  es: (code, validMinutes) => ({
    subject: `${code} es tu código de acceso a Dishbell`,
    text: `Escribe este código en Dishbell para iniciar sesión:\n\n${code}\n\nEs válido durante ${validMinutes} minutos. Si no lo pediste, puedes ignorar este correo.`,
  }),
  zh: (code, validMinutes) => ({
    subject: `${code} 是您的 Dishbell 登录验证码`,
    text: `请在 Dishbell 中输入以下验证码登录：\n\n${code}\n\n验证码 ${validMinutes} 分钟内有效。如果不是您本人操作，请忽略此邮件。`,
  }),
};
