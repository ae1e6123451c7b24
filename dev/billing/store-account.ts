/** The AsyncStorage key that names a device's store account. Devices without it share "default". */
export const STORE_ACCOUNT_KEY = "dev.storeAccountId";
