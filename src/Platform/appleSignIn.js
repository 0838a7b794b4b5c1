import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { radius, size, useTheme } from '../Theme/index.js';

/**
 * Apple requires its own button.
 * @param {{ onPress: () => void }} props
 */
function AppleSignInButton({ onPress }) {
  const { dark } = useTheme();
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={dark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={radius.lg}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

export const appleSignIn = {
  available: () => appleAuth.isSupported,

  Button: AppleSignInButton,

  /** What the server needs to check who this is, or null if they cancel. No name is asked for. */
  async prove() {
    try {
      const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      return { identityToken, nonce, authorizationCode };
    } catch (error) {
      if (Object(error).code === appleAuth.Error.CANCELED) return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({ button: { width: '100%', height: size.control } });
