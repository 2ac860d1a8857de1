import { SignedIn } from './SignedIn';

/** A phone has them from the start. A browser has nothing until they are downloaded. */
export const useSignedInScreens = (_areNeeded: boolean): typeof SignedIn | undefined => SignedIn;
