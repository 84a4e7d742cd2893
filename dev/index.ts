import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import './preview.css';
import { previewServices } from './preview-services';
import { withDialogHost } from './services/fake-dialogs';

registerRootComponent(withDialogHost(createApp(previewServices), previewServices.dialogs));
