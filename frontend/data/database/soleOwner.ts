/** Android runs one process of the app, so there is nobody to share the database with. */
export const becomeSoleOwner = (): Promise<void> => Promise.resolve();
