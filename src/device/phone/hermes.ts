// What our libraries need and Hermes lacks. This must load before any of them.

// `crypto.getRandomValues`, for uuid.
import 'react-native-get-random-values';

// On iOS, Hermes refuses some zones (Asia/Kolkata is one) until it has met them as the phone's own.
Intl.DateTimeFormat();
