import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour < 5) {
    return 'Hello';
  }
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function useGreeting(): string {
  const [greeting, setGreeting] = useState(getGreeting);

  useEffect(() => {
    const refreshGreeting = () => setGreeting(getGreeting());
    const timer = setInterval(refreshGreeting, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshGreeting);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return greeting;
}
