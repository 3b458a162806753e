export type BackupProblem = 'notBackup' | 'damaged' | 'newer';

/** A file that cannot be restored. `problem` selects the text that the user sees. */
export class BackupError extends Error {
    readonly problem: BackupProblem;

    constructor(problem: BackupProblem, message: string, options?: ErrorOptions) {
        super(message, options);
        this.problem = problem;
    }
}
