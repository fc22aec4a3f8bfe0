export { VoiceScreen as default } from '@/pages/voice/ui/voice-screen';
