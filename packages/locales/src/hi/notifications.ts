export const notifications = {
  reminder: { title: 'रिमाइंडर', message: '⏰ रिमाइंडर: {{text}}' },
  digest: {
    title: 'आपका आज का सारांश',
    summary_one: 'आपने पिछले 24 घंटों में {{count, number}} आइटम सेव किया।',
    summary_other: 'आपने पिछले 24 घंटों में {{count, number}} आइटम सेव किए।',
    more_one: '…और {{count, number}} अन्य',
    more_other: '…और {{count, number}} अन्य',
    stopHint: 'यह सारांश बंद करने के लिए /{{stop}} भेजें।',
  },
  monthlySummary: {
    title: '{{month}} की आपकी रसीदें',
    summary_one: '{{count, number}} रसीद, कुल {{totals}}।',
    summary_other: '{{count, number}} रसीदें, कुल {{totals}}।',
  },
  lapse: {
    title: 'आपका प्रीमियम प्लान खत्म हो गया',
    summary: 'सेव की हुई हर चीज़ अब भी आपकी है। रिमाइंडर और ऑटोमेशन रुके हुए हैं।',
    cancelled_one: '{{count, number}} तय रिमाइंडर रद्द हुआ।',
    cancelled_other: '{{count, number}} तय रिमाइंडर रद्द हुए।',
    renew: 'अपना प्लान देखें: {{url}}',
  },
};
