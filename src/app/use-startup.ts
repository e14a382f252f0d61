import { useEffect, useRef, useState } from 'react';

import type { AppProps } from './app';
import { startApp, startWithFile, type Startup } from './start-app';
import { RECOVERY_FILE_NAME } from '../db/open-database';

/** Starts the app, and starts it again on request. `startup` is null while it is starting. */
export function useStartup({ services, databaseFiles }: AppProps) {
  const [request, setRequest] = useState({ usesRecoveryFile: false });
  const [startup, setStartup] = useState<Startup | null>(null);
  const previousShutdown = useRef(Promise.resolve());

  useEffect(() => {
    const starting = previousShutdown.current.then(() =>
      request.usesRecoveryFile
        ? startWithFile(databaseFiles, services, RECOVERY_FILE_NAME)
        : startApp(databaseFiles, services),
    );
    void starting.then(setStartup);
    return () => {
      previousShutdown.current = starting.then((started) =>
        'stop' in started ? started.stop() : undefined,
      );
    };
  }, [databaseFiles, services, request]);

  const startAgain = (usesRecoveryFile: boolean) => {
    setStartup(null);
    setRequest({ usesRecoveryFile });
  };
  return {
    startup,
    restart: () => startAgain(request.usesRecoveryFile),
    continueWithRecoveryFile: () => startAgain(true),
  };
}
