import { useState } from 'react';

/**
 * Asks for the landlord's address when a request needs it. Render
 * `<LandlordAddressSheet {...sheetProps} />`, and send the request through `runWithAddress(sendRequest)`.
 * It repeats the request once the address is saved, and rejects with the first error if it is not.
 */
export function useLandlordAddressPrompt() {
  const [prompt, setPrompt] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  async function runWithAddress(sendRequest) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'landlordAddressMissing') throw error;
      const isSaved = await new Promise((resolve) => {
        setPrompt({ ...error.details, resolve });
        setIsVisible(true);
      });
      if (!isSaved) throw error;
      return sendRequest();
    }
  }

  return {
    runWithAddress,
    sheetProps: {
      isVisible,
      landlordId: prompt?.landlordId,
      landlordName: prompt?.landlordName,
      onClose: () => setIsVisible(false),
      onFinish: (isSaved) => prompt.resolve(isSaved),
    },
  };
}
