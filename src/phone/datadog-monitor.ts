import type * as Datadog from 'expo-datadog';
import type { ErrorUtils } from 'react-native';
import type { Monitor } from '../diagnostics/monitor';
import { scrub } from '../diagnostics/scrub';

type Sdk = typeof Datadog;
type RumOptions = NonNullable<Datadog.CoreConfiguration['rumConfiguration']>;

interface Account {
  clientToken: string;
  applicationId: string;
  /** Datadog's name for the region, such as EU1. */
  site: string | undefined;
  env: string;
}

interface Parts extends Partial<Account> {
  env: string;
  loadSdk: () => Promise<Sdk>;
  ErrorUtils: ErrorUtils;
}

/** The SDK sends an error as it came if this throws, which `scrub` never does. */
function errorMapper({ ErrorSource }: Sdk): NonNullable<RumOptions['errorEventMapper']> {
  return (event) => {
    if (event.source === ErrorSource.CUSTOM) return event;
    if (event.source !== ErrorSource.SOURCE) return null;
    const { summary, stack } = scrub({ message: event.message, stack: event.stacktrace });
    const isCrash = Reflect.get(event.context, '_dd.error.is_crash') === true;
    const context = { '_dd.error.is_crash': isCrash };
    return { ...event, message: summary, stacktrace: stack, context };
  };
}

/** Addresses, tap labels and screen names can all name a place, so only errors are tracked. */
function configuration(sdk: Sdk, account: Account): Datadog.CoreConfiguration {
  return new sdk.CoreConfiguration(account.clientToken, account.env, sdk.TrackingConsent.GRANTED, {
    site: account.site || 'US1',
    rumConfiguration: {
      applicationId: account.applicationId,
      nativeCrashReportEnabled: true,
      trackErrors: true,
      errorEventMapper: errorMapper(sdk),
      trackBackgroundEvents: true,
      trackResources: false,
      trackFetchResources: false,
      trackInteractions: false,
      trackFrustrations: false,
      trackMemoryWarnings: false,
      nativeInteractionTracking: false,
      nativeViewTracking: false,
      nativeLongTaskThresholdMs: 0,
      vitalsUpdateFrequency: sdk.VitalsUpdateFrequency.NEVER,
      telemetrySampleRate: 0,
    },
  });
}

/** A fatal error goes on to become a native crash, whose report quotes it and passes no mapper. */
function scrubFatalErrors(errors: ErrorUtils): void {
  const crash = errors.getGlobalHandler();
  errors.setGlobalHandler((error: unknown, isFatal) => {
    const { summary, stack } = scrub(error);
    crash(isFatal ? Object.assign(new Error(summary), { stack }) : error, isFatal);
  });
}

/** Null without an account. The SDK is loaded by the first `start`, as it goes online by itself. */
export function datadogMonitor(parts: Parts): Monitor | null {
  const { clientToken, applicationId, site, env } = parts;
  if (!clientToken || !applicationId) return null;
  let sdk: Sdk | undefined;

  return {
    async start() {
      if (sdk) {
        await sdk.DdSdkReactNative.setTrackingConsent(sdk.TrackingConsent.GRANTED);
      } else {
        sdk = await parts.loadSdk();
        scrubFatalErrors(parts.ErrorUtils);
        const account = { clientToken, applicationId, site, env };
        await sdk.DdSdkReactNative.initialize(configuration(sdk, account));
      }
      // Events need a view to belong to.
      await sdk.DdRum.startView('app', 'App');
    },
    async stop() {
      await sdk?.DdSdkReactNative.setTrackingConsent(sdk.TrackingConsent.NOT_GRANTED);
      await sdk?.DdSdkReactNative.clearAllData();
    },
    async event({ name, ...attributes }) {
      await sdk?.DdRum.addAction(sdk.RumActionType.CUSTOM, name, attributes);
    },
    async error({ summary, stack }) {
      await sdk?.DdRum.addError(summary, sdk.ErrorSource.CUSTOM, stack);
    },
  };
}
