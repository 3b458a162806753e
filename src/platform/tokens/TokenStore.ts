/** Secrets, such as session tokens. A key matches `[\w.-]+`, and iOS can refuse a value above 2 KB. */
export interface TokenStore {
    readToken: (key: string) => Promise<string | null>;
    writeToken: (key: string, token: string) => Promise<void>;
    deleteToken: (key: string) => Promise<void>;
}
