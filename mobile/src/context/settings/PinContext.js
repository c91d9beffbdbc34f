import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { deletePinRecord, readPinRecord, writePinRecord } from '../../store/pinStorage';
import { logWarning } from '../../utils/logWarning';
import {
  computeRemainingLockoutMs,
  countFailedAttempt,
  MAX_FAILED_ATTEMPT_COUNT,
  NO_LOCKOUT,
} from '../../utils/settings/pinLockout';
import { useAppNavigation } from '../AppNavigationContext';
import { useServices } from '../ServicesContext';

// No PIN matches this record, so Settings stays locked until the PIN is reset by e-mail.
const UNREADABLE_RECORD = { salt: '', hash: '', ...NO_LOCKOUT };

const PinContext = createContext(null);

/** Holds the device's PIN record, and whether the PIN was entered since Home was last shown. */
export function PinProvider({ children }) {
  const { crypto, secureStorage } = useServices();
  const { openRoute, subscribeToReturnHome } = useAppNavigation();
  const [record, setRecord] = useState(undefined);
  const [isUnlocked, setIsUnlocked] = useState(false);
  const lockedUntilMs = record?.lockedUntilMs ?? null;
  const lockSettings = useCallback(() => setIsUnlocked(false), []);
  // record is undefined while loading, which counts as locked.
  const isLocked = record !== null && !isUnlocked;
  // {resolve, hasPassed} while checkPin() is pending.
  const pinCheckRef = useRef(null);
  const passPinCheck = useCallback(() => {
    if (pinCheckRef.current) pinCheckRef.current.hasPassed = true;
    setIsUnlocked(false);
  }, []);
  const finishPinCheck = useCallback(() => {
    pinCheckRef.current?.resolve(pinCheckRef.current.hasPassed);
    pinCheckRef.current = null;
  }, []);

  /** The attempt count also applies, until the next launch, when it cannot be stored. */
  async function storeAttempts(newRecord) {
    await writePinRecord(secureStorage, newRecord).catch((error) =>
      logWarning('Storing the PIN attempt count failed', error),
    );
    setRecord(newRecord);
  }

  const endLockout = useEffectEvent(() => storeAttempts({ ...record, ...NO_LOCKOUT }));

  useEffect(() => {
    readPinRecord(secureStorage).then(setRecord, (error) => {
      logWarning('Reading the PIN record failed', error);
      setRecord(UNREADABLE_RECORD);
    });
  }, [secureStorage]);

  useEffect(() => {
    if (lockedUntilMs === null) return undefined;
    const delayMs = computeRemainingLockoutMs(lockedUntilMs, Date.now());
    const timeoutId = setTimeout(() => endLockout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [lockedUntilMs]);

  useEffect(() => subscribeToReturnHome(lockSettings), [subscribeToReturnHome, lockSettings]);

  const value = {
    isLoading: record === undefined,
    hasPin: Boolean(record),
    isUnlocked,
    isLocked,
    lockedUntilMs,
    remainingAttemptCount: MAX_FAILED_ATTEMPT_COUNT - (record?.failedAttemptCount ?? 0),
    lockSettings,
    passPinCheck,
    finishPinCheck,

    /** Resolves with whether one protected action may run, after asking for the PIN if locked. */
    async checkPin() {
      if (!isLocked) return true;
      finishPinCheck();
      openRoute('PinCheck');
      return new Promise((resolve) => {
        pinCheckRef.current = { resolve, hasPassed: false };
      });
    },

    /** Resolves with whether pin unlocked Settings. */
    async verifyPin(pin) {
      if (lockedUntilMs !== null) return false;
      const isCorrect = (await crypto.hashSecret(pin, record.salt)) === record.hash;
      await storeAttempts(
        isCorrect ? { ...record, ...NO_LOCKOUT } : countFailedAttempt(record, Date.now()),
      );
      setIsUnlocked(isCorrect);
      return isCorrect;
    },

    async savePin(pin) {
      const salt = await crypto.generateSalt();
      const newRecord = { salt, hash: await crypto.hashSecret(pin, salt), ...NO_LOCKOUT };
      await writePinRecord(secureStorage, newRecord);
      setRecord(newRecord);
      setIsUnlocked(true);
    },

    async removePin() {
      await deletePinRecord(secureStorage);
      setRecord(null);
    },
  };

  return <PinContext value={value}>{children}</PinContext>;
}

export function usePin() {
  return useContext(PinContext);
}
