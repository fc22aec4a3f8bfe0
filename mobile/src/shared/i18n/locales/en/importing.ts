export const importing = {
  title: 'Import a video',
  heading: 'Found something tasty?',
  link: 'Instagram link',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'Paste',
  clipboardEmpty: 'Nothing to paste. Copy the link in Instagram first.',
  submit: 'Get the recipe',
  submitAgain: 'Import it again',
  alreadyImported: 'You already imported this video',
  openExisting: 'Open the recipe',
  tryAnother: 'Try another link',
  queued: 'Getting ready',
  offline:
    'You are offline. The import goes on, and its draft will arrive when you are back online.',
  canLeave: 'You can leave. It will be waiting in Drafts.',
  shareWaiting: 'Waiting for a connection',
  shareReady: 'Ready to import',
  hint: {
    title: 'Or share it straight from Instagram',
    open: 'Open the reel',
    share: 'Tap Share',
    choose: 'Pick Tamarindo',
  },
  linkProblems: {
    no_link: 'Paste the link to an Instagram reel or video post.',
    not_https: 'The link must start with https://.',
    other_site: 'That link is not from Instagram. Paste the link to a reel or video post.',
    profile: 'That is a link to a profile. Open one of its videos and copy that link.',
    story: 'That is a link to a story, which cannot be imported. Use a reel or video post.',
    audio: 'That is a link to a sound. Open one of its reels and copy that link.',
    not_a_post: 'That Instagram link is not a reel or video post.',
  },
  stages: {
    fetching: {
      name: 'Fetching',
      heading: 'Fetching the video',
      task: 'Getting the video and its caption',
      result: 'Post found',
    },
    listening: {
      name: 'Listening',
      heading: 'Listening to the cook',
      task: 'Writing down what is said',
    },
    watching: {
      name: 'Watching',
      heading: 'Watching the video',
      task: 'Looking for shots and text on screen',
      result: 'Done looking',
    },
    writing: {
      name: 'Writing',
      heading: 'Writing your recipe',
      task: 'Amounts, steps and timers',
      result: 'Your draft is ready',
    },
  },
  speech: {
    heard: 'Heard the cook',
    none: 'Nobody speaks in this one',
    failed: 'Could not listen this time',
  },
  failures: {
    private: {
      reason: 'This post is private',
      advice:
        'Only public posts can be imported. If you can see its recipe, describe the dish instead.',
    },
    removed: {
      reason: 'This post is unavailable',
      advice:
        'It may have been removed or made private. Check that the link still opens in Instagram.',
    },
    restricted: {
      reason: 'This post is restricted',
      advice: 'Instagram shows it only to some signed-in viewers, so it cannot be imported.',
    },
    not_a_post: {
      reason: 'This link is not a video',
      advice: 'Open the reel in Instagram, copy its link and try again.',
    },
    unreadable_video: {
      reason: 'The video would not play',
      advice: 'Its file seems to be damaged. Try again, or use another video.',
    },
    too_long: {
      reason: 'This video is too long',
      advice: 'Videos of up to 10 minutes can be imported. Try a shorter one.',
    },
    too_large: {
      reason: 'This video is too large',
      advice: 'Its file is bigger than we can take. Try a shorter video.',
    },
    no_recipe: {
      reason: 'No recipe found',
      advice:
        'We found no dish to cook in this post. Try another video, or write the recipe yourself.',
    },
    instagram_blocked: {
      reason: 'Instagram is not letting us in',
      advice: 'It is limiting our requests right now. Try again in a few minutes.',
    },
    download_failed: {
      reason: 'The video did not download',
      advice: 'The connection to Instagram failed. Try again.',
    },
    ai_unavailable: {
      reason: 'The assistant is not available',
      advice: 'We got the post but could not write the recipe. Try again in a moment.',
    },
    timeout: { reason: 'This took too long', advice: 'The import was stopped. Try again.' },
    server_error: {
      reason: 'The import was interrupted',
      advice: 'Something went wrong on our side. Try again.',
    },
  },
};

export const evidence = {
  caption: { tag: 'Caption', explanation: 'The creator wrote this in the caption or a comment.' },
  heard: { tag: 'Heard {{time}}', explanation: 'The cook says this at about {{time}}.' },
  seen: { tag: 'Seen {{time}}', explanation: 'The video shows this at {{time}}.' },
  estimated: {
    tag: 'Estimated',
    explanation:
      'We could not find this amount in the post, so it is our best guess. Taste as you go.',
  },
  frame: 'The video at {{time}}',
};
