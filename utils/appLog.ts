import { consoleTransport, logger } from 'react-native-logs';

/** For faults that no screen shows. Never pass it a token or anything that a person typed. */
export const appLog = logger.createLogger({ severity: 'warn', transport: consoleTransport, printDate: false });
