export { EditorScreen as default } from '@/pages/editor/ui/editor-screen';
