import type {ProviderProof} from '../../shared/services/identity';

type NativeProof = {[Field in keyof ProviderProof]?: string | null};

/** Native modules give null for what they lack, which the server would refuse. */
export function proofOf({
  idToken,
  nonce,
  displayName,
}: NativeProof): ProviderProof {
  if (!idToken) {
    throw new Error('The provider gave no ID token');
  }
  return {
    idToken,
    nonce: nonce || undefined,
    displayName: displayName || undefined,
  };
}
