import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { Platform, StyleSheet } from 'react-native';

const clientIds = () => ({
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

/** @param {{ onPress: () => void }} props */
function GoogleSignInButton({ onPress }) {
  const { Wide } = GoogleSigninButton.Size;
  return <GoogleSigninButton size={Wide} style={styles.button} onPress={onPress} />;
}

export const googleSignIn = {
  available() {
    const { webClientId, iosClientId } = clientIds();
    return Boolean(webClientId && (iosClientId || Platform.OS === 'android'));
  },

  Button: GoogleSignInButton,

  /** What the server needs to check who this is, or null if they cancel. */
  async prove() {
    GoogleSignin.configure(clientIds());
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const { data } = await GoogleSignin.signIn();
    if (!data) return null;
    // Otherwise the SDK keeps the name and photo, and picks this account next time without asking.
    await GoogleSignin.signOut();
    return { identityToken: data.idToken };
  },
};

const styles = StyleSheet.create({ button: { width: '100%' } });
