export const templates = {
  bodies: {
    reminder_due: '⏰ यह रहा आपका लगाया रिमाइंडर: {{text}}। अपने रिमाइंडर Save Search ऐप में मैनेज कर सकते हैं।',
    item_reminder_due: '⏰ यह रहा आपका लगाया रिमाइंडर: {{text}}। सेव की हुई चीज़ देखने के लिए {{url}} खोलें।',
    daily_digest: 'आपका आज का सारांश तैयार है। पिछले 24 घंटों में सेव किए आइटम: {{savedCount}}। इन्हें देखने के लिए Save Search खोलें।',
    monthly_summary:
      'यह रहा {{month}} की आपकी रसीदों का सारांश। रसीदों की संख्या: {{receiptCount}}। कुल रकम: {{amounts}}। पूरी टेबल Save Search ऐप में है।',
    premium_ended:
      'आपका प्रीमियम प्लान खत्म हो गया है, इसलिए रिमाइंडर और ऑटोमेशन रुके हुए हैं। रद्द हुए रिमाइंडर: {{reminderCount}}। सेव की हुई हर चीज़ अब भी आपकी है।',
  },
  stopDigestButton: 'सारांश बंद करें',
};
