function getVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. The global setup sets it before tests run.`);
  return value;
}

export const getAppUrl = () => getVariable("E2E_APP_URL");
export const getApiUrl = () => getVariable("E2E_API_URL");
export const getDatabaseUrl = () => getVariable("E2E_DATABASE_URL");
export const getMailDirectory = () => getVariable("E2E_MAIL_DIRECTORY");
