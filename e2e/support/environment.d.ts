declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    E2E_PREVIEW_URL?: string;
    E2E_API_URL?: string;
    E2E_MAIL_DIRECTORY?: string;
  }
}
