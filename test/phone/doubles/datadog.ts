type Handler = (error: Error, isFatal: boolean) => void;

/** Datadog's SDK as far as its native side: `native` holds every call that gets there. */
export function datadog() {
  const native: [call: string, detail?: unknown][] = [];
  const call = (name: string) => async (detail?: unknown) => void native.push([name, detail]);
  let mapper = (event: object): object | null => event;

  // React Native's own handler turns a fatal error into a native crash with the error's text.
  let handler: Handler = ({ message, stack }, isFatal) => {
    if (isFatal) native.push(['crash', `${message}\n${stack}`]);
  };
  const ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next: Handler) => (handler = next),
  };
  const console = { error: (_text: string, _error: Error) => undefined as void };

  function addError(message: string, source: string, stacktrace = '', context = {}) {
    let event: object | null = { message, source, stacktrace, context };
    try {
      event = mapper(event);
    } catch {
      // The SDK then sends the event as it came.
    }
    if (event) native.push(['error', event]);
  }

  function trackErrors() {
    const before = handler;
    handler = (error, isFatal) => {
      const context = { '_dd.error.is_crash': isFatal, '_dd.error.raw': error };
      addError(error.message, 'SOURCE', error.stack, context);
      before(error, isFatal);
    };
    console.error = (text, error) => addError(`${text} ${error.message}`, 'CONSOLE', error.stack);
  }

  class CoreConfiguration {
    declare rumConfiguration: { trackErrors?: boolean; errorEventMapper?: typeof mapper };

    constructor(clientToken: string, env: string, trackingConsent: string, options: object) {
      Object.assign(this, { clientToken, env, trackingConsent }, options);
    }
  }

  const sdk = {
    CoreConfiguration,
    ErrorSource: { SOURCE: 'SOURCE', CONSOLE: 'CONSOLE', CUSTOM: 'CUSTOM' },
    RumActionType: { CUSTOM: 'CUSTOM' },
    TrackingConsent: { GRANTED: 'granted', NOT_GRANTED: 'not_granted' },
    VitalsUpdateFrequency: { NEVER: 'NEVER' },
    DdSdkReactNative: {
      async initialize(configuration: CoreConfiguration) {
        await call('initialize')(configuration);
        if (configuration.rumConfiguration.trackErrors) trackErrors();
        mapper = configuration.rumConfiguration.errorEventMapper ?? mapper;
      },
      setTrackingConsent: call('consent'),
      clearAllData: call('clear'),
    },
    DdRum: {
      startView: call('view'),
      addAction: (...action: unknown[]) => call('action')(action),
      addError,
    },
  };
  return { sdk, native, ErrorUtils, console };
}
