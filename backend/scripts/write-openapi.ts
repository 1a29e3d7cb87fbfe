// `npm run openapi`: writes docs/openapi.json from the route tables, one path a line.
import { writeFileSync } from 'node:fs';
import { assetPath } from '../src/config/paths';
import { describeApi } from '../src/router/openapi';
import { ROUTES } from '../src/router/route-list';

const json = JSON.stringify(describeApi(ROUTES)).replace(/("\/[^"]*":\{"(get|post)"|"components":)/g, '\n$1');
writeFileSync(assetPath('docs/openapi.json'), `${json}\n`);
