export interface GoogleEndpoints {
    authorizationUrl: string;
    calendarApiUrl: string;
}

export interface AuthorizationRequest {
    authorizationUrl: string;
    clientId: string;
    /** The server's callback route, which forwards the result to the app. */
    redirectUri: string;
    scopes: string[];
}

export interface GoogleAccess {
    endpoints: GoogleEndpoints;
    /** Shows Google's consent page in the browser. Returns null when the user cancels or declines. */
    requestAuthorization: (request: AuthorizationRequest) => Promise<{ code: string; codeVerifier: string } | null>;
}
