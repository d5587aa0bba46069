import { useDevice } from '../../context/DeviceContext';
import { startSession } from '../../context/sessionStore';
import { createSession, requestSignInCode } from '../../services/auth';

type SignIn = {
  /** Resolves to the id of the challenge that the emailed code answers. */
  requestCode(email: string): Promise<string>;
  verifyCode(challengeId: string, code: string): Promise<void>;
};

export function useSignIn(): SignIn {
  const device = useDevice();
  return {
    requestCode: async (email) => (await requestSignInCode(email)).challengeId,
    verifyCode: async (challengeId, code) =>
      startSession(device, await createSession({ challengeId, code })),
  };
}
