console.log('The release check must report this module.');
