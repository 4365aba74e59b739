export { useListSoleOwnedVenuesQuery } from "./account.queries";
export { changePassword, deleteAccount, updateUser } from "./user.thunks";
export { requestVerification, signInWithProof } from "./verification.thunks";
