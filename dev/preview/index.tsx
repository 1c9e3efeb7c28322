import {createRoot} from 'react-dom/client';
import {Text} from 'react-native';

import '../../global.css';
import './preview.css';

createRoot(document.getElementById('root')!).render(<Text>Varco</Text>);
