import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { nativeServices } from '@/services/native-services';

registerRootComponent(createApp(nativeServices));
