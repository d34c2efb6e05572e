export { BoardEditorScreen as default } from '@/features/board-editor/BoardEditorScreen';
