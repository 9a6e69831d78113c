import { runExpo } from '@/scripts/expo-cli';

void runExpo(['customize', 'tsconfig.json']);
