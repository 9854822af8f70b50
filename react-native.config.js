// The icon fonts ship as JavaScript assets that expo-font loads. The native side of these packages
// only copies the same files into the app a second time.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    '@react-native-vector-icons/ionicons': UNLINKED,
    '@react-native-vector-icons/material-design-icons': UNLINKED,
  },
};
