import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {writeReference} from './writeReference';

writeFileSync(path.join(__dirname, '../../docs/api.md'), writeReference());
