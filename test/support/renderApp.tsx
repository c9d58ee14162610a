import {render} from '@testing-library/react-native';
import {App} from '../../src/App';

export {memoryPhone} from './memoryPhone';

export const renderApp = phone => render(<App services={phone} />);
