import { memo } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../constants/theme.js';

function Icon({ name, size = 22, color = palette.pine }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
