import { buildStale } from '../../support/serverProcess';

export default function buildFirst(): void {
  buildStale('server', 'web');
}
