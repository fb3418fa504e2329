import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { COLOR } from './src/constants/theme';

export default function App() {
  return <LinearGradient colors={[COLOR.stageTop, COLOR.stageBottom]} style={styles.stage} />;
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
