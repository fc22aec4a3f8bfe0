export { Picture } from './components/picture';
export { downloadPictures, removePicturesExcept } from './model/picture-cache';
