import type { Repositories } from './Repositories';
import type { Mailer } from './mail/Mailer';
import type { MediaStore } from './media/MediaStore';

export interface GoogleSettings {
    clientId: string;
    clientSecret: string;
    tokenUrl: string;
    /** The public address of this server's `/google/callback`. */
    redirectUri: string;
}

/** Everything that the routes need. Each entry point builds one and hands it to `buildServer`. */
export interface ServerContext {
    repositories: Repositories;
    mailer: Mailer;
    mediaStore: MediaStore;
    clock: { getCurrentTime: () => number };
    /** The limit on one account's records and media together. */
    storageLimitBytes: number;
    /** Whether a web page at `origin` may call the API and receive the Google callback. */
    isOriginAllowed: (origin: string) => boolean;
    google: GoogleSettings | null;
}
