export const LANGUAGES = ['en', 'es', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];
