import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { COLOR } from '../../constants/theme';

export default function Stage({ children }) {
  return (
    <LinearGradient colors={[COLOR.stageTop, COLOR.stageBottom]} style={styles.stage}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
