import type { Language } from '@tamarindo/core';

interface ReplyTexts {
  /** Stands in for an empty reply. */
  defaultReply: string;
  captionOnly: string;
  speechFailed: string;
}

/** The sentences that the server adds to the model's reply. The translations are model-written. */
export const REPLY_TEXTS: Record<Language, ReplyTexts> = {
  en: {
    defaultReply: 'Here is the recipe from the post.',
    captionOnly: 'I could only read the caption of this post.',
    speechFailed:
      'I could not listen to all of the video, so something that was only said may be missing.',
  },
  es: {
    defaultReply: 'Aquí tienes la receta de la publicación.',
    captionOnly: 'Solo pude leer el texto de esta publicación.',
    speechFailed: 'No pude escuchar todo el vídeo, así que puede faltar algo que solo se dijo.',
  },
  fr: {
    defaultReply: 'Voici la recette de la publication.',
    captionOnly: 'Je n’ai pu lire que la légende de cette publication.',
    speechFailed:
      'Je n’ai pas pu écouter toute la vidéo : ce qui a seulement été dit peut manquer.',
  },
  de: {
    defaultReply: 'Hier ist das Rezept aus dem Beitrag.',
    captionOnly: 'Ich konnte nur die Bildunterschrift dieses Beitrags lesen.',
    speechFailed:
      'Ich konnte nicht das ganze Video anhören. Was nur gesagt wurde, fehlt deshalb vielleicht.',
  },
  it: {
    defaultReply: 'Ecco la ricetta del post.',
    captionOnly: 'Ho potuto leggere solo la didascalia di questo post.',
    speechFailed:
      'Non ho potuto ascoltare tutto il video, quindi può mancare qualcosa detto solo a voce.',
  },
  pt: {
    defaultReply: 'Aqui está a receita da publicação.',
    captionOnly: 'Só consegui ler a legenda desta publicação.',
    speechFailed: 'Não consegui ouvir o vídeo todo, então pode faltar algo que foi apenas falado.',
  },
  ja: {
    defaultReply: '投稿のレシピをまとめました。',
    captionOnly: 'この投稿はキャプションのみ読み取れました。',
    speechFailed:
      '動画の音声をすべては聞き取れなかったため、口頭だけの説明が抜けている可能性があります。',
  },
  ko: {
    defaultReply: '게시물의 레시피를 정리했어요.',
    captionOnly: '이 게시물은 캡션만 읽을 수 있었어요.',
    speechFailed: '영상의 소리를 전부 듣지 못해서 말로만 설명한 내용은 빠졌을 수 있어요.',
  },
  zh: {
    defaultReply: '这是帖子里的食谱。',
    captionOnly: '这篇帖子我只读到了文字说明。',
    speechFailed: '我没能听完整段视频，只在口头提到的内容可能有遗漏。',
  },
};
