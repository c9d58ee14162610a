import axios from 'axios';
import {createSignal} from '../../src/shared/services/signal';

export const API_URL = '/api';

export const devServer = axios.create({baseURL: `${API_URL}/dev`});

export interface MadeUpData {
  sample: boolean;
  simulated: boolean;
  madeUpPhones: string[];
}

/** Until the server says otherwise, everything counts as made up. */
export const madeUpData = createSignal<MadeUpData>({
  sample: true,
  simulated: true,
  madeUpPhones: [],
});

void devServer.get<MadeUpData>('/state').then(({data}) => madeUpData.set(data));
